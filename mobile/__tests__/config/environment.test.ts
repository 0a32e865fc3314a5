import { requireHttpsUrl } from '@/config/environment'

test.each(['', 'http://api.example.com'])('a release build refuses the address %j', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://')
})
