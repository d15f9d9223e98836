import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

/**
 * Returns a sheet to render, which asks before a button, a swipe or Android back closes a screen with
 * unsaved input. It does not ask if `isExitIntended` returns true for the navigation action.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  isExitIntended?: (action: NavigationAction) => boolean,
): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitIntended?.(action)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    blockedAction && (
      <ConfirmSheet
        icon={Undo2}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
