import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, RADIUS } from './theme';
import { useColors } from './theme-context';

export function SheetGrabber(): ReactElement {
  return (
    <View style={[styles.grabber, { backgroundColor: applyOpacity(useColors().textSecondary, 0.35) }]} />
  );
}

const styles = StyleSheet.create({
  grabber: { alignSelf: 'center', width: 36, height: 5, marginTop: 6, borderRadius: RADIUS.pill },
});
