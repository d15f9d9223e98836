import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { usePlatformControls } from '../../ui/platform-controls';
import { useDiscardGuard } from '../use-discard-guard';

interface FormScreen {
  /** Validates, saves once however often it is called, and closes the screen on success. */
  submitForm: () => Promise<void>;
  /** Closes the screen without asking. */
  closeScreen: () => void;
  /** Render this. It asks before a changed form is closed by a button, a swipe or Android back. */
  discardSheet: ReactElement | null;
}

/** `saveValues` resolves to false to keep the form open, as after a failed write. */
export function useFormScreen<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<boolean>,
): FormScreen {
  const navigation = useNavigation();
  const { playHaptic } = usePlatformControls();
  const phase = useRef<'editing' | 'saving' | 'closing'>('editing');
  const discardSheet = useDiscardGuard(form.formState.isDirty, () => phase.current === 'closing');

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

  return {
    submitForm: () => form.handleSubmit(saveAndClose, () => playHaptic('error'))(),
    closeScreen,
    discardSheet,
  };
}
