import { useTranslation } from 'react-i18next';
import type { Database } from '../database/database';
import { usePlatformControls } from '../ui/platform-controls';
import { useShowToast } from '../ui/toast';
import { useLocalWrite } from './use-local-write';

interface UndoableWrite {
  message: string;
  applyChange: (database: Database) => void;
  revertChange: (database: Database) => void;
}

/** Like `useLocalWrite`, and confirms success with a haptic and a toast with Undo. */
export function useUndoableWrite(): (write: UndoableWrite) => Promise<boolean> {
  const { t } = useTranslation();
  const { playHaptic } = usePlatformControls();
  const runWrite = useLocalWrite();
  const showToast = useShowToast();

  return async ({ message, applyChange, revertChange }) => {
    const isWritten = await runWrite(({ database }) => applyChange(database));
    if (isWritten) {
      const undoChange = (): void => void runWrite(({ database }) => revertChange(database));
      playHaptic('success');
      showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
    }
    return isWritten;
  };
}
