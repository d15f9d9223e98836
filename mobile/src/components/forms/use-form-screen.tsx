import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlatformControls } from '../../ui/platform-controls';
import { ConfirmSheet } from '../confirm-sheet';

interface FormScreen {
  /** Validates, saves once however often it is called, and closes the screen on success. */
  submitForm: () => Promise<void>;
  /** Closes the screen without asking. */
  closeScreen: () => void;
  /** Render this. It asks before a changed form is closed by a button, a swipe or Android back. */
  discardSheet: ReactElement | null;
}

/** `saveValues` resolves to false if the write failed, which keeps the form open. */
export function useFormScreen<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<boolean>,
): FormScreen {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = usePlatformControls();
  const phase = useRef<'editing' | 'saving' | 'closing'>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (phase.current === 'closing') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function closeScreen(): void {
    if (phase.current === 'closing') return;
    phase.current = 'closing';
    navigation.goBack();
  }

  async function saveAndClose(values: Values): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    if (await saveValues(values)) closeScreen();
    else phase.current = 'editing';
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      icon={Undo2}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return {
    submitForm: () => form.handleSubmit(saveAndClose, () => playHaptic('error'))(),
    closeScreen,
    discardSheet,
  };
}
