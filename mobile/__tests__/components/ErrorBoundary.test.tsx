import { render, screen } from '@testing-library/react-native'

import ErrorBoundary from '@/components/feedback/ErrorBoundary'

const renderError = new Error('Render failed')

const BrokenScreen = () => {
  throw renderError
}

test('a render error is reported and replaced by a retry screen', async () => {
  jest.spyOn(console, 'error').mockImplementation()
  const onError = jest.fn()

  await render(
    <ErrorBoundary onError={onError}>
      <BrokenScreen />
    </ErrorBoundary>,
  )

  expect(onError).toHaveBeenCalledWith(renderError)
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible()
})
