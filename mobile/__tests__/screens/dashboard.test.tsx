import { act, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import type { RefreshControlProps } from 'react-native'

import { findButton, restartApp, startApp } from '@/__tests__/support/app'
import { FakeSocket } from '@/dev/FakeSocket'
import { agreement } from '@/dev/fixtures/financing'

const BALANCE_LABEL = 'Outstanding: UGX 12,000,000'

const startSyncedApp = async () => {
  const app = await startApp()
  await screen.findByLabelText(BALANCE_LABEL)
  await act(() => jest.advanceTimersByTimeAsync(60_000))
  return app
}

const pullToRefresh = () => {
  const [scrollView] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl))
  const control = scrollView?.props.refreshControl as ReactElement<RefreshControlProps>
  return act(async () => {
    control.props.onRefresh?.()
    await jest.advanceTimersByTimeAsync(1_000)
  })
}

test('arrears are shown with one amount to pay now', async () => {
  await startApp({
    agreements: [
      { ...agreement, arrears_ugx: 2_000_000, pay_now_ugx: 3_000_000, days_overdue: 59 },
    ],
  })

  expect(await screen.findByText('UGX 2,000,000 overdue')).toBeVisible()
  expect(await findButton('Pay UGX 3,000,000 now')).toBeEnabled()
})

test('a change hint redraws the balance', async () => {
  const { server } = await startSyncedApp()
  server.records.agreements = [{ ...agreement, outstanding_ugx: 11_000_000 }]

  await act(() => FakeSocket.broadcastChange('agreement'))

  expect(await screen.findByLabelText('Outstanding: UGX 11,000,000')).toBeVisible()
})

test('a cold start draws the stored balance without a response', async () => {
  const { server, services } = await startSyncedApp()
  server.isReachable = false

  await restartApp(services)

  expect(await screen.findByLabelText(BALANCE_LABEL)).toBeVisible()
  expect(await screen.findByText(/^Last updated/)).toBeVisible()
  expect(await findButton(/^Pay UGX/)).toBeDisabled()
})

test('pull to refresh sends one request', async () => {
  const { server } = await startSyncedApp()
  server.requests.length = 0

  await pullToRefresh()

  expect(server.requests).toMatchObject([{ route: 'GET /dashboard' }])
})
