declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string
    EXPO_PUBLIC_API_URL?: string
    EXPO_PUBLIC_BUGSNAG_API_KEY?: string
  }
}

declare module '*.png' {
  const assetId: number
  export default assetId
}
