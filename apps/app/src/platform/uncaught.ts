import { hermes } from './hermes';
import { log } from './log';

const report = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
  log.failed('uncaught')(error);
  report(error, isFatal);
});

// In development React Native has the one tracker, and shows each rejection on the screen.
if (!__DEV__)
  hermes?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => log.failed('unhandled')(error),
  });
