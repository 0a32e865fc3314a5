import Bugsnag from '@bugsnag/expo'
import NetInfo from '@react-native-community/netinfo'
import { waitFor } from '@testing-library/react-native'

import { startCrashReporter } from '@/services/device/crashReporter'

const SECRETS = [
  'eyJhbGciOiJIUzI1NiJ9.eyJ1c2VyIjoxfQ.c2lnbmF0dXJl',
  'https://api.test/media/encrypted/front.jpg?signature=abc',
  'buyer@example.com',
  'CM90012345ABCD',
  '+256 772 123456',
]

test('Bugsnag is not started without a key', () => {
  startCrashReporter('')(new Error('Ignored'))

  expect(Bugsnag.isStarted()).toBe(false)
})

test('the report that Bugsnag sends holds no personal data', async () => {
  jest.useFakeTimers()
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: true } as never)
  const sendRequest = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response())
  const reportError = startCrashReporter('0123456789abcdef0123456789abcdef')
  await fetch(SECRETS[1]!)

  reportError(new Error(`Upload failed: ${SECRETS.join(' ')}`, { cause: { SECRETS } }))

  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(2))
  const report = sendRequest.mock.lastCall?.[1]?.body as string
  expect(report).toContain(`Upload failed: ${SECRETS.map(() => '[redacted]').join(' ')}`)
  expect(SECRETS.filter((secret) => report.includes(secret))).toEqual([])
})
