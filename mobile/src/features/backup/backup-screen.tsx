import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { StateCard } from '../../ui/state-card';
import { Text } from '../../ui/text';
import { BackupDateCard } from './backup-date-card';
import { DeleteAllSection } from './delete-all-section';
import { StoredCountsCard } from './stored-counts-card';

function LastBackupCard(): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  if (lastBackupAt === null) {
    return (
      <StateCard
        icon={Archive}
        color="fat"
        title={t('backup.status.noneTitle')}
        message={t('backup.status.noneMessage')}
      />
    );
  }
  return (
    <BackupDateCard title={t('backup.status.createdTitle')} createdAt={lastBackupAt}>
      <Text variant="label" weight="regular" color="textSecondary">
        {t('backup.status.createdMessage')}
      </Text>
    </BackupDateCard>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <StackScreen
      title={t('settings.rows.backup')}
      footer={<Button label={t('backup.create.title')} onPress={() => navigate('CreateBackup')} />}
    >
      <LastBackupCard />
      <StoredCountsCard title={t('backup.onThisPhone')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: ArchiveRestore, color: 'water' }}
          title={t('backup.restore.title')}
          onPress={() => navigate('Restore')}
        />
      </ListGroup>
      <DeleteAllSection />
    </StackScreen>
  );
}
