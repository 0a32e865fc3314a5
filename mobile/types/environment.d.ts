declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string
    EXPO_PUBLIC_BUGSNAG_API_KEY?: string
  }
}

declare module '*.png' {
  const assetId: number
  export default assetId
}
