import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { openBackup } from '../../actions/restore-backup';
import { TaskProgress } from '../../components/task-progress';
import { useServices } from '../../hooks/use-services';
import { Button, TextButton } from '../../ui/button';
import { ListGroup } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { SwitchRow } from '../../ui/switch-row';
import { PasswordField } from './password-field';
import type { RestoreStepProps } from './restore-step';

/** The part of the progress bar that stands for decryption, which reports no progress of its own. */
const DECRYPTION_FRACTION = 0.2;

export function RestorePasswordStep({
  Frame,
  step,
  onStepChange,
}: RestoreStepProps<'password'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const [validatedFraction, setValidatedFraction] = useState(0);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });

  async function decryptBackup({ password }: { password: string }): Promise<void> {
    try {
      const result = await openBackup(services, step.backup, password, setValidatedFraction);
      if (result.status === 'opened') return onStepChange({ name: 'review', contents: result.contents });
      if (result.reason === 'invalidContents') return onStepChange({ name: 'file', failure: result.reason });
      services.controls.playHaptic('error');
      setError('password', { message: t('backup.restore.wrongPassword') });
    } catch (error) {
      services.crashReporter.reportError(error);
      onStepChange({ name: 'file', failure: 'unreadable' });
    }
  }
  const submitForm = (): void => void handleSubmit(decryptBackup)();
  const returnToFileStep = (): void => onStepChange({ name: 'file' });

  const footer = formState.isSubmitting ? (
    <TaskProgress
      label={validatedFraction === 0 ? t('backup.restore.decrypting') : t('backup.restore.validating')}
      fraction={DECRYPTION_FRACTION + (1 - DECRYPTION_FRACTION) * validatedFraction}
    />
  ) : (
    <Button label={t('backup.restore.unlock')} onPress={submitForm} />
  );
  return (
    <Frame footer={footer}>
      <CenteredState
        icon={FileLock}
        color="primary"
        title={t('backup.restore.passwordHeading')}
        message={step.fileName}
      >
        <PasswordField
          autoFocus
          control={control}
          name="password"
          label={t('backup.password')}
          rules={{ required: t('backup.restore.passwordMissing') }}
          isRevealed={isRevealed}
          readOnly={formState.isSubmitting}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <ListGroup>
          <SwitchRow title={t('backup.showPassword')} isOn={isRevealed} onChange={setIsRevealed} />
        </ListGroup>
        {!formState.isSubmitting && (
          <TextButton label={t('backup.restore.chooseAnotherFile')} onPress={returnToFileStep} />
        )}
      </CenteredState>
    </Frame>
  );
}
