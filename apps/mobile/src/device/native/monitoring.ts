import * as Sentry from '@sentry/react-native';
import { RequestError } from '../../api/request-error';
import type { DeviceServices } from '../device-services';

type Monitoring = Pick<DeviceServices, 'reportError' | 'setMonitoredUserId'>;

/** Copies only fields that cannot hold client data. An error's message can quote it, so only an API code is kept. */
function buildAllowlistedEvent(event: Sentry.ErrorEvent, hint: { originalException?: unknown }): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, environment, release, dist, sdk, user, exception } = event;
  const error = hint.originalException;
  const values = exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    value: error instanceof RequestError ? `code=${error.code}` : undefined,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The stack parser also makes frames from the lines of a multi-line message. Those have no line number.
    stacktrace: { frames: stacktrace?.frames?.filter(({ lineno }) => lineno !== undefined) },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    environment,
    release,
    dist,
    sdk,
    user: user?.id ? { id: user.id } : undefined,
    exception: { values },
  };
}

/** Reports crashes and errors to Sentry when `dsn` is set. */
export function startMonitoring(dsn: string | undefined): Monitoring {
  if (!dsn) return { reportError: (error) => console.error(error), setMonitoredUserId: () => undefined };
  Sentry.init({
    dsn,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.nativeReleaseIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: buildAllowlistedEvent,
    // A native crash report bypasses `beforeSend`, so these options limit what the native SDKs collect.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
  });
  return {
    reportError: (error) => void Sentry.captureException(error),
    setMonitoredUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  };
}
