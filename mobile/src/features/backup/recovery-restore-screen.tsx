import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { recoverFromBackup } from '../../actions/recover-from-backup';
import { ScreenBody } from '../../components/screen-body';
import type { BackupContents } from '../../database/backup-validation';
import { useReportFailure } from '../../hooks/use-report-failure';
import { useServices } from '../../hooks/use-services';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { OverlayHost } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { useBackPress } from '../../ui/use-back-press';
import { RestoreFlow } from './restore-flow';
import { useFinishRestore } from './use-finish-restore';

interface RecoveryRestoreScreenProps {
  onRestored: () => Promise<unknown>;
  onClose: () => void;
}

/** Restores a backup in place of a database file that cannot be opened. */
export function RecoveryRestoreScreen({ onRestored, onClose }: RecoveryRestoreScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const reportFailure = useReportFailure();
  const finishRestore = useFinishRestore();
  useBackPress(onClose);

  async function writeBackup(contents: BackupContents): Promise<void> {
    try {
      finishRestore(await recoverFromBackup(services, contents));
      await onRestored();
    } catch (error) {
      reportFailure(error, t('recovery.restoreFailed'));
    }
  }

  return (
    <OverlayHost>
      <Column flex={1} style={{ backgroundColor: colors.background, paddingTop: insets.top }}>
        <Row style={styles.header}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onClose} />
          <Text
            role="heading"
            variant="title"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {t('backup.restore.title')}
          </Text>
        </Row>
        <RestoreFlow Frame={ScreenBody} warning={t('recovery.restoreWarning')} onRestore={writeBackup} />
      </Column>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
