import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { redactErrorMessage } from '@domain/redaction';

/** `extra` holds a serialised copy of any thrown value that is not an Error. */
function redactEvent({ user, request, extra, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value && redactErrorMessage(exception.value),
  }));
  return {
    ...event,
    message: event.message && redactErrorMessage(event.message),
    exception: { values },
  };
}

/** Starts Sentry, and returns the function that reports a handled error. */
export function startCrashReporting(dsn: string): (error: unknown) => void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and the labels of what was tapped.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return (error) => captureException(error);
}
