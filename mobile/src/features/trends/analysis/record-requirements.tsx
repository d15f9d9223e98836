import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '../../../components/analysis/card-texts';
import { ProgressRow } from '../../../components/analysis/progress-row';
import { HISTORY_DAY_COUNT } from '../../../domain/energy-history';
import type { EnergyRecord } from '../../../domain/energy-records';
import { countUsableRecords, REQUIRED_RECORD_COUNTS } from '../../../domain/expenditure-estimate';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { AddWeightButton } from './add-weight-button';

const REQUIREMENTS = [
  { name: 'loggedDayCount', color: 'intake' },
  { name: 'weightCount', color: 'weight' },
] as const;

/** Shows what is still needed for an estimate. */
export function RecordRequirements({ records }: { records: readonly EnergyRecord[] }): ReactElement {
  const { t } = useTranslation();
  const counts = countUsableRecords(records);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="title">{t('analysis.requirements.title')}</Text>
        <Explanation>{t('analysis.requirements.message', { days: HISTORY_DAY_COUNT })}</Explanation>
      </Column>
      {REQUIREMENTS.map(({ name, color }) => (
        <ProgressRow
          key={name}
          label={t(`analysis.requirements.${name}`)}
          value={String(Math.min(counts[name], REQUIRED_RECORD_COUNTS[name]))}
          unit={t('reports.ofDays', { count: REQUIRED_RECORD_COUNTS[name] })}
          fraction={counts[name] / REQUIRED_RECORD_COUNTS[name]}
          color={color}
        />
      ))}
      <AddWeightButton />
    </Column>
  );
}
