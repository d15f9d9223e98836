import type { ComponentType } from 'react';
import type { ScreenBodyProps } from '../../components/screen-body';
import type { BackupContents } from '../../database/backup-validation';
import type { BackupFileFailure, EncryptedBackup } from '../../domain/backup-file';
import type { PickFailure } from '../../hooks/use-text-file-picker';

export type RestoreStep =
  | { name: 'file'; failure?: PickFailure | BackupFileFailure | 'invalidContents' }
  | { name: 'password'; fileName: string; backup: EncryptedBackup }
  | { name: 'review'; contents: BackupContents };

export interface RestoreStepProps<Name extends RestoreStep['name']> {
  /** Lays out a step's content and footer. The recovery screen has no navigator, so it passes its own. */
  Frame: ComponentType<ScreenBodyProps>;
  step: Extract<RestoreStep, { name: Name }>;
  onStepChange: (step: RestoreStep) => void;
}
