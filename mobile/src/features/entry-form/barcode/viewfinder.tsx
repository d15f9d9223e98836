import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseBarcode } from '../../../domain/barcodes';
import { useServices } from '../../../hooks/use-services';
import { IconButton } from '../../../ui/icon-button';
import { COLORS, RADIUS, SPACING } from '../../../ui/theme';

interface ViewfinderProps {
  /** False while the permission prompt is open. */
  isActive: boolean;
  onBarcode: (barcode: string) => void;
  onError: () => void;
}

export function Viewfinder({ isActive, onBarcode, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { barcodeScanner, controls } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(text: string): void {
    const barcode = parseBarcode(text);
    if (barcode === null) return;
    controls.playHaptic('success');
    onBarcode(barcode);
  }

  return (
    <View style={styles.viewfinder}>
      {isActive && (
        <barcodeScanner.BarcodeCamera isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
      )}
      <View style={styles.frame} />
      <View style={styles.torchButton}>
        <IconButton
          icon={Flashlight}
          label={t(isTorchOn ? 'food.barcode.torchOff' : 'food.barcode.torchOn')}
          tone={isTorchOn ? 'primary' : 'surface'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

// A camera picture needs a light frame in both appearances.
const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: COLORS.dark.surface,
  },
  frame: {
    width: '72%',
    height: '42%',
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: COLORS.dark.text,
    boxShadow: `0 0 0 400px ${COLORS.light.scrim}`,
    pointerEvents: 'none',
  },
  torchButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
