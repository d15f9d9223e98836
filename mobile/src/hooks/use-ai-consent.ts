import { useNavigation } from '@react-navigation/native';
import { getSettings } from '../database/settings';
import { useAppDependencies } from './use-services';

/** Returns a function that opens the consent screen if needed, and resolves to the user's answer. */
export function useRequestAiConsent(): () => Promise<boolean> {
  const navigation = useNavigation();
  const { database } = useAppDependencies();

  function waitForFocus(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  return async () => {
    if (getSettings(database).hasAiConsent) return true;
    navigation.navigate('AiConsent');
    await waitForFocus();
    return getSettings(database).hasAiConsent;
  };
}
