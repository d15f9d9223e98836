import type { ReactElement } from 'react';
import { EntryCounts } from '../../components/entry-counts';
import { countBackupRows } from '../../database/backup-tables';
import { useLocalQuery } from '../../hooks/use-local-query';
import { Card } from '../../ui/card';
import { SectionHeader } from '../../ui/list';

export function StoredCountsCard({ title }: { title: string }): ReactElement {
  const { mealEntries, exerciseEntries, weightEntries } = useLocalQuery(['rowCounts'], countBackupRows);
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <EntryCounts meals={mealEntries} exercises={exerciseEntries} weights={weightEntries} />
      </Card>
    </>
  );
}
