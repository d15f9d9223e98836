import { useShowToast } from '../ui/toast';
import { useServices } from './use-services';

/** Returns a function that shows `message` to the user and passes `error` to the crash reporter. */
export function useReportFailure(): (error: unknown, message: string) => void {
  const { crashReporter, controls } = useServices();
  const showToast = useShowToast();
  return (error, message) => {
    crashReporter.reportError(error);
    controls.playHaptic('error');
    showToast({ message, isError: true });
  };
}
