import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object';

const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

// Sentry can mistake a line of a multi-line message for a frame, and its text for the function name.
// Only positions in the bundle are kept; the source map restores the names.
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = '', colno }) => BUNDLE_FILE_PATTERN.test(filename) && colno !== undefined)
    .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app']));
}

// The message is dropped: a failed query's message contains the values bound to it.
function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
  };
}

/** Builds a new event from the fields that cannot hold a user's data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'platform',
      'level',
      'release',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    exception: { values: (event.exception?.values ?? []).map(scrubException) },
  };
}
