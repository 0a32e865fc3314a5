export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? ''
export const BUGSNAG_API_KEY = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? ''

/** Returns `url`, or throws unless it is HTTPS. */
export const requireHttpsUrl = (url: string): string => {
  if (!url.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${url}"`)
  }
  return url
}
