import type { ReactElement } from 'react';
import { HealthStatusCard } from '../../components/health-status-card';
import type { TodayOverview } from '../../database/today-overview';
import { useHealthConnection } from '../../hooks/use-health-connection';
import { EqualColumns } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HealthMetricCard } from './health-metric-card';
import { HealthSyncNote } from './health-sync-note';
import { WeightCard } from './weight-card';

function SyncStatus(): ReactElement | null {
  const { status, syncText } = useHealthConnection();
  if (status === 'failed') return <HealthStatusCard status={status} />;
  if (syncText === null) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {syncText}
    </Text>
  );
}

export function MetricCards({ overview }: { overview: TodayOverview }): ReactElement {
  const { summary } = overview;
  const { status } = useHealthConnection();
  // Without a health store, the other cards can never have a value.
  if (status === 'unsupported') return <WeightCard overview={overview} />;
  return (
    <>
      <EqualColumns>
        <HealthMetricCard metric="steps" summary={summary} />
        <HealthMetricCard metric="sleep" summary={summary} />
      </EqualColumns>
      <EqualColumns>
        <HealthMetricCard metric="water" summary={summary} />
        <WeightCard overview={overview} />
      </EqualColumns>
      <HealthSyncNote metrics={['weight', 'bodyFat']} />
      <SyncStatus />
    </>
  );
}
