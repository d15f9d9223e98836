import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../domain/local-date';
import { Icon } from '../ui/icon';
import { usePlatformControls } from '../ui/platform-controls';
import { useColors } from '../ui/theme-context';
import { Touchable } from '../ui/touchable';

/** Adds to `localDate`, or to today if it is undefined. */
export function AddEntryButton({ localDate }: { localDate: LocalDate | undefined }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { playHaptic } = usePlatformControls();

  function openCaloriesOnly(): void {
    playHaptic('selection');
    navigation.navigate('CaloriesOnly', { localDate });
  }

  return (
    <Touchable
      aria-label={t('entry.addTitle')}
      onPress={() => navigation.navigate('AddEntry', { localDate })}
      onLongPress={openCaloriesOnly}
      accessibilityActions={[{ name: 'caloriesOnly', label: t('food.caloriesOnly.title') }]}
      onAccessibilityAction={openCaloriesOnly}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon icon={Plus} color="onPrimary" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 54,
    height: 44,
    marginHorizontal: '1.5%',
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
