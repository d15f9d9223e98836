import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBalanceColor } from '../../components/charts/balance-chart';
import type { Report } from '../../domain/report';
import { useFormatters } from '../../hooks/use-formatters';
import { Text } from '../../ui/text';

function classifyBalance(balanceKcal: number): 'deficit' | 'surplus' | 'even' {
  if (balanceKcal === 0) return 'even';
  return balanceKcal < 0 ? 'deficit' : 'surplus';
}

export function OpeningSentence({ report, isDaily }: { report: Report; isDaily: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { total, isTodayOnly } = report.balance;

  function formatEnding(): string {
    if (report.balanceGoalDayCount === 0) return t('reports.opening.endings.plain');
    if (isDaily) return t('reports.opening.endings.goalMet');
    return t('reports.opening.endings.goalDays', {
      met: report.balanceGoalDayCount,
      count: report.loggedDayCount,
    });
  }

  return (
    <Text variant="value" weight="semibold" style={styles.sentence}>
      <Trans
        t={t}
        i18nKey={`reports.opening.${isTodayOnly ? 'today' : 'completed'}.${classifyBalance(total)}`}
        values={{ kcal: formatNumber(Math.abs(total)), ending: formatEnding() }}
        components={{
          amount: <Text variant="value" color={getBalanceColor(total)} style={styles.sentence} />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({ sentence: { fontSize: 20, lineHeight: 27, letterSpacing: -0.4 } });
