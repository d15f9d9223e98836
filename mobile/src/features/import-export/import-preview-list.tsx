import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportPreview } from '../../actions/preview-import';
import { useFormatters } from '../../hooks/use-formatters';
import { Column } from '../../ui/layout';
import { ListGroupItem, ListRow, SectionHeader } from '../../ui/list';
import { SPACING } from '../../ui/theme';
import { ImportSummary } from './import-summary';

/** What an import would add, above every row that it skips. */
export function ImportPreviewList({
  fileName,
  preview,
}: {
  fileName: string;
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = preview.skippedRows.length;

  const header = (
    <Column gap="md" style={styles.header}>
      <ImportSummary fileName={fileName} preview={preview} />
      {count > 0 && (
        <SectionHeader
          title={t('importExport.import.skippedTitle', { count, formattedCount: formatNumber(count) })}
        />
      )}
    </Column>
  );
  return (
    <FlashList
      data={preview.skippedRows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item: { rowNumber, reason, excerpt }, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
          <ListRow
            title={t(`importExport.import.skipReasons.${reason}`)}
            subtitle={excerpt}
            value={t('importExport.import.rowNumber', { rowNumber })}
          />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
});
