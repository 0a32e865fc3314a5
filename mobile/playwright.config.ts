import { defineConfig } from '@playwright/test'
import which from 'which'

import { API_PORT, API_URL, APP_PORT, SERVER_ENVIRONMENT } from '@/e2e/support/environment'

const START_TIMEOUT_MS = 5 * 60_000

const apiCommand = `poetry -C backend run uvicorn dev.asgi:application --port ${API_PORT} --log-level warning`

export default defineConfig({
  testDir: 'e2e',
  // Each test empties the database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 360, height: 740 },
    // Not Kampala: every date on screen must be independent of the phone's time zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      name: 'server',
      command: `npm run manage -- prepare_database --reset && npx concurrently --raw "${apiCommand}" npm:dev:worker`,
      cwd: '..',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/ping`,
      timeout: START_TIMEOUT_MS,
    },
    {
      name: 'app',
      command: `npx expo export dev --platform web && npx serve --single --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      port: APP_PORT,
      timeout: START_TIMEOUT_MS,
    },
  ],
})
