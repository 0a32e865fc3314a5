export const API_PORT = 8100
export const APP_PORT = 8101
export const API_URL = `http://127.0.0.1:${API_PORT}`

export const SERVER_ENVIRONMENT = {
  INSTANCE_NAME: 'e2e',
  EMAIL_URL: 'dummymail://',
  LOG_LEVEL: 'WARNING',
}
