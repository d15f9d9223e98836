import { useEffect } from 'react';
import { useServices } from './use-services';

/** Deletes the files that earlier runs shared. Exports and card images are not encrypted. */
export function useSharedFileCleanup(): void {
  const { fileSharer, crashReporter } = useServices();
  useEffect(() => {
    try {
      fileSharer.clearSharedFiles();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }, [fileSharer, crashReporter]);
}
