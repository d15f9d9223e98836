import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_IMPORT_FILE_MB } from '../../domain/csv-import';
import { MAX_IMPORT_ROW_COUNT } from '../../domain/csv/read-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { Badge } from '../../ui/badge';
import { Card, CardHeader } from '../../ui/card';
import { Row, Separator } from '../../ui/layout';
import { Footnote } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { Text } from '../../ui/text';
import type { ImportFailure } from './use-import-flow';

const SOURCE_NAMES = ['MyFitnessPal', 'Cronometer', 'Lose It!', 'MacroFactor', 'Withings', 'OMRON connect'];
const EXAMPLE_MAX_FONT_SCALE = 1.2;

interface ExampleRowProps {
  date: string;
  name: string;
  kcal: string | number;
  isHeader?: boolean;
}

function ExampleRow({ date, name, kcal, isHeader }: ExampleRowProps): ReactElement {
  const textProps = {
    variant: 'label',
    color: isHeader ? 'textSecondary' : 'text',
    maxFontSizeMultiplier: EXAMPLE_MAX_FONT_SCALE,
  } as const;
  return (
    <Row accessible>
      <Text {...textProps} style={styles.dateCell}>
        {date}
      </Text>
      <Text {...textProps} style={styles.nameCell}>
        {name}
      </Text>
      <Text {...textProps} isTabular>
        {kcal}
      </Text>
    </Row>
  );
}

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredState
      icon={FileInput}
      color="primary"
      title={t('importExport.import.heading')}
      message={t('importExport.import.message')}
    >
      <FormatGuide />
    </CenteredState>
  );
}

export function ImportFailureMessage({
  failure: { reason, rowNumber },
}: {
  failure: ImportFailure;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const values = { rowNumber, size: MAX_IMPORT_FILE_MB, rowCount: formatNumber(MAX_IMPORT_ROW_COUNT) };
  return (
    <CenteredState
      icon={FileX}
      color="danger"
      title={t(`importExport.import.failures.${reason}.title`)}
      message={t(`importExport.import.failures.${reason}.message`, values)}
    >
      <FormatGuide />
    </CenteredState>
  );
}

function FormatGuide(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Card>
        <CardHeader title={t('importExport.import.sourcesTitle')} />
        <Row gap="sm" canWrap>
          {SOURCE_NAMES.map((name) => (
            <Badge key={name} label={name} tone="secondary" />
          ))}
        </Row>
      </Card>
      <Card>
        <CardHeader title={t('importExport.import.exampleTitle')} />
        <ExampleRow isHeader {...t('importExport.import.exampleHeadings', { returnObjects: true })} />
        <Separator />
        <ExampleRow date={today} name={t('importExport.import.exampleNames.first')} kcal={650} />
        <Separator />
        <ExampleRow date={today} name={t('importExport.import.exampleNames.second')} kcal={93} />
      </Card>
      <Footnote>{t('importExport.import.exampleNote')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({ dateCell: { width: '40%' }, nameCell: { flex: 1 } });
