import Bugsnag, { type Event } from '@bugsnag/expo'

import { redactText } from '@/utils/redaction'

const redactEvent = (event: Event): void => {
  for (const error of event.errors) {
    error.errorMessage = redactText(error.errorMessage)
  }
  // These hold the raw value when something other than an Error is thrown.
  event.clearMetadata('promise rejection tracking')
  event.clearMetadata('ErrorUtils globalHandler')
  event.clearMetadata('error cause')
  event.clearMetadata('notify()')
}

/** Starts Bugsnag when `apiKey` is set. Returns the function that reports a handled error. */
export const startCrashReporter = (apiKey: string): ((error: Error) => void) => {
  if (!apiKey) {
    return () => undefined
  }
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Request and log breadcrumbs would record signed URLs.
    enabledBreadcrumbTypes: [],
    onError: redactEvent,
  })
  return (error) => Bugsnag.notify(error)
}
