import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '../../domain/daily-summary';
import { useFormatters } from '../../hooks/use-formatters';
import { ListGroup, SectionHeader } from '../../ui/list';
import { Text } from '../../ui/text';
import { EntryRow } from './entry-row';
import type { EntryGroup } from './group-entries';

export function EntryGroupCard({
  group,
  summary,
}: {
  group: EntryGroup;
  summary: DailySummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      {group.slot && (
        <SectionHeader
          title={t(`common.slots.${group.slot}`)}
          trailing={
            <Text variant="label" weight="semibold" color="textSecondary">
              {t('common.kcalValue', { kcal: formatNumber(group.intakeKcal) })}
            </Text>
          }
        />
      )}
      <ListGroup>
        {group.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} summary={summary} />
        ))}
      </ListGroup>
    </>
  );
}
