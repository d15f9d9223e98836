import type { AnswerResponse } from '@calorie-balance/contracts/answers';
import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiAnswer } from '../../components/ai/ai-answer';
import { AiButton } from '../../components/ai/ai-button';
import { AiFailureCard } from '../../components/ai/ai-failure-card';
import { AiPendingCard } from '../../components/ai/ai-pending-card';
import { useAllowanceLabel } from '../../components/ai/use-allowance-label';
import { getReportSummary } from '../../database/ai-summaries';
import type { Period } from '../../domain/period';
import { useAiRequest } from '../../hooks/use-ai-request';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { Button, TextButton } from '../../ui/button';
import { Card, CardHeader } from '../../ui/card';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';

/** A summary is current until its records change. Today's expenditure, which grows by itself, is no change. */
function buildSummaryKey({ days, ...report }: ReportSummary, language: string): unknown[] {
  const stableDays = days.map((day) => (day.isPartial ? [day.intakeKcal, day.weightKg] : day));
  return ['aiSummary', language, report, stableDays];
}

function AiSummaryCard({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aiClient } = useServices();
  const queryClient = useQueryClient();
  const allowanceLabel = useAllowanceLabel('long');
  const { state, startRequest, cancelRequest } = useAiRequest();
  const queryKey = buildSummaryKey(report, useFormatters().language);
  const { data: currentAnswer } = useQuery<AnswerResponse>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  // The user spent a request on this answer, so it stays visible when a sync or an entry changes the key.
  const [latestAnswer, setLatestAnswer] = useState<AnswerResponse>();
  const answer = currentAnswer ?? latestAnswer;

  function generateSummary(): void {
    startRequest({
      sendRequest: (fields, signal) => aiClient.generateReport({ ...fields, report }, signal),
      onSuccess(response) {
        queryClient.setQueryData(queryKey, response);
        setLatestAnswer(response);
      },
    });
  }

  if (state.status === 'pending')
    return <AiPendingCard title={t('ai.report.pending')} onCancel={cancelRequest} />;
  if (state.status !== 'idle') return <AiFailureCard state={state} />;
  return (
    <Card>
      <CardHeader title={t('ai.report.title')} iconStyle={{ icon: Sparkles, color: 'primary' }} />
      {answer && <AiAnswer text={answer.text} sources={answer.sources} />}
      {!currentAnswer && (
        <Column gap="md">
          {answer && <Separator />}
          <Text color="textSecondary">{t(answer ? 'ai.report.outdated' : 'ai.report.intro')}</Text>
          <AiButton
            label={t(answer ? 'ai.report.runAgain' : 'ai.report.run')}
            tone="neutral"
            isCompact
            onPress={generateSummary}
          />
          <Row gap="sm" justify="space-between" canWrap>
            <Text variant="label" weight="regular" color="textSecondary">
              {allowanceLabel}
            </Text>
            <TextButton
              label={t('ai.sentData.open')}
              isInline
              onPress={() => navigation.navigate('SentData', { feature: 'report', report })}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}

/** Renders nothing for a period without records. */
export function ReportAiActions({ period }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatters();
  const now = useNow();
  const report = useLocalQuery(['reportSummary', period, now], (database) =>
    getReportSummary(database, period, now),
  );
  if (report.days.length === 0) return null;

  return (
    <>
      <AiSummaryCard key={language + period.size + period.startDate} report={report} />
      <Button
        label={t('ai.report.ask')}
        icon={MessageCircle}
        tone="secondary"
        onPress={() => navigation.navigate('Ask', { report })}
      />
    </>
  );
}
