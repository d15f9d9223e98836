import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { useIsSharedImage } from './shared-image-context';

interface CardHeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Its touch area extends into the card's padding. It is left out of a shared image. */
export function CardHeaderButton(props: CardHeaderButtonProps): ReactElement | null {
  if (useIsSharedImage()) return null;
  return (
    <View style={styles.button}>
      <IconButton {...props} tone="plain" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -12, marginRight: -8 } });
