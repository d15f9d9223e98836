import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type HostInstance } from 'react-native';
import type { Period } from '../../domain/period';
import { usePeriodLabels } from '../../hooks/use-period-labels';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { BottomSheet } from '../bottom-sheet';
import { SharedImageContext } from './shared-image-context';

interface ShareImageSheetProps extends PropsWithChildren {
  period: Period;
  onClose: () => void;
}

/** Shows `children` as they will be shared, with the period and the app's name, and shares them as a PNG. */
export function ShareImageSheet({ period, onClose, children }: ShareImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { viewCapturer, fileSharer, crashReporter, controls } = useServices();
  const { formatPeriodWithYear } = usePeriodLabels();
  const backgroundColor = useColors().background;
  const imageRef = useRef<HostInstance>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareImage(): Promise<void> {
    if (imageRef.current === null) return;
    setStatus('sharing');
    try {
      const content = await viewCapturer.capturePng(imageRef.current);
      const fileName = `calorie-balance-${period.size}-${period.startDate}.png`;
      await fileSharer.shareFile({ fileName, mimeType: 'image/png', content });
      onClose();
    } catch (error) {
      crashReporter.reportError(error);
      controls.playHaptic('error');
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <FieldError message={t('trends.share.failed')} />}
      <Button
        icon={Share}
        label={t('trends.share.action')}
        isBusy={status === 'sharing'}
        onPress={shareImage}
      />
    </>
  );
  return (
    <BottomSheet title={t('trends.share.title')} footer={footer} onClose={onClose}>
      <View ref={imageRef} collapsable={false} style={[styles.image, { backgroundColor }]}>
        <SharedImageContext value>{children}</SharedImageContext>
        <Row canWrap justify="space-between" style={styles.caption}>
          <Text variant="label" weight="semibold">
            {formatPeriodWithYear(period)}
          </Text>
          <Text variant="label" weight="bold" color="primary">
            {t('common.appName')}
          </Text>
        </Row>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: {
    gap: 10,
    padding: SPACING.md,
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.md,
    pointerEvents: 'none',
  },
  caption: { columnGap: SPACING.md, paddingHorizontal: SPACING.sm },
});
