import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BackupStage } from '../../actions/create-backup';
import { StackScreen } from '../../components/stack-screen';
import { TaskProgress } from '../../components/task-progress';
import { MIN_PASSWORD_LENGTH } from '../../domain/backup-file';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list';
import { CenteredState, StateCard } from '../../ui/state-card';
import { SwitchRow } from '../../ui/switch-row';
import { PasswordField } from './password-field';

interface NewPasswordStepProps {
  stage: BackupStage | null;
  onSubmit: (password: string) => void;
}

const STAGE_FRACTIONS: Record<BackupStage, number> = { reading: 1 / 3, encrypting: 2 / 3 };

export function NewPasswordStep({ stage, onSubmit }: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { password: '', confirmation: '' } });
  const submitForm = (): Promise<void> => handleSubmit(({ password }) => onSubmit(password))();
  const fieldProps = { control, isRevealed, readOnly: stage !== null };

  function validateLength(password: string): true | string {
    return (
      [...password].length >= MIN_PASSWORD_LENGTH ||
      t('backup.create.tooShort', { length: MIN_PASSWORD_LENGTH })
    );
  }

  const footer = stage ? (
    <TaskProgress label={t(`backup.create.stages.${stage}`)} fraction={STAGE_FRACTIONS[stage]} />
  ) : (
    <Button label={t('backup.create.submit')} onPress={submitForm} />
  );
  return (
    <StackScreen title={t('backup.create.title')} footer={footer}>
      <CenteredState
        icon={KeyRound}
        color="primary"
        title={t('backup.create.heading')}
        message={t('backup.create.message')}
      >
        <PasswordField
          {...fieldProps}
          name="password"
          label={t('backup.password')}
          placeholder={t('backup.create.minLength', { length: MIN_PASSWORD_LENGTH })}
          rules={{ validate: validateLength, deps: 'confirmation' }}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PasswordField
          {...fieldProps}
          name="confirmation"
          label={t('backup.create.confirmation')}
          rules={{ validate: (text, { password }) => text === password || t('backup.create.mismatch') }}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <ListGroup>
          <SwitchRow title={t('backup.showPassword')} isOn={isRevealed} onChange={setIsRevealed} />
        </ListGroup>
      </CenteredState>
      <StateCard
        icon={TriangleAlert}
        color="fat"
        title={t('backup.create.warningTitle')}
        message={t('backup.create.warningMessage')}
      />
    </StackScreen>
  );
}
