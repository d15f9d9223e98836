import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { ExportSection } from './export-section';

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <StackScreen title={t('settings.rows.importExport')}>
      <SectionHeader title={t('importExport.import.section')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: FileInput, color: 'water' }}
          title={t('importExport.import.title')}
          subtitle={t('importExport.import.rowSubtitle')}
          onPress={() => navigate('Import')}
        />
      </ListGroup>
      <ExportSection />
    </StackScreen>
  );
}
