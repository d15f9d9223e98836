import type { Confidence } from '@calorie-balance/contracts/estimates';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AiButton } from '../../components/ai/ai-button';
import { AiFailureCard } from '../../components/ai/ai-failure-card';
import { AiPendingCard } from '../../components/ai/ai-pending-card';
import { EstimateBadge } from '../../components/ai/estimate-badge';
import { useAllowanceLabel } from '../../components/ai/use-allowance-label';
import { buildExerciseFormValues } from '../../components/forms/exercise-fields';
import { readNumber } from '../../components/forms/field-text';
import { KcalText } from '../../components/kcal-text';
import type { Exercise } from '../../domain/entries';
import { LIMITS } from '../../domain/limits';
import { roundTo } from '../../domain/rounding';
import { useAiRequest } from '../../hooks/use-ai-request';
import { useDailySummary } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import type { EntryFormValues } from './entry-form-values';
import { fillExerciseFields } from './fill-form';

interface ExerciseResult extends Exercise {
  confidence: Confidence;
  weightKg: number;
}

function ExerciseResultCard({ result }: { result: ExerciseResult }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight, weightUnit } = useFormatters();
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <KcalText kcal={result.kcal} variant="value" />
        <EstimateBadge />
      </Row>
      <Text variant="label" weight="regular" color="textSecondary">
        {t('ai.exercise.note', {
          confidence: t(`ai.confidence.${result.confidence}`),
          weight: formatWeight(result.weightKg),
          unit: t(`common.units.${weightUnit}`),
          allowance: useAllowanceLabel('long'),
        })}
      </Text>
    </Card>
  );
}

export function ExerciseEstimate(): ReactElement {
  const { t } = useTranslation();
  const { aiClient } = useServices();
  const form = useFormContext<EntryFormValues>();
  const { referenceWeightKg } = useDailySummary(useToday());
  const { state, startRequest, cancelRequest, resetRequest } = useAiRequest();
  const [result, setResult] = useState<ExerciseResult | null>(null);
  const [exerciseName, durationMinutes, exerciseKcal] = useWatch({
    control: form.control,
    name: ['exerciseName', 'durationMinutes', 'exerciseKcal'],
  });

  // A response or a retry for the earlier values would overwrite what the user has typed since.
  const abandonRequest = useEffectEvent(resetRequest);
  useEffect(() => () => abandonRequest(), [exerciseName, durationMinutes, exerciseKcal]);

  async function estimateExercise(): Promise<void> {
    if (!(await form.trigger(['exerciseName', 'durationMinutes'], { shouldFocus: true }))) return;
    Keyboard.dismiss();
    const activity = {
      name: exerciseName.trim(),
      durationMinutes: readNumber(durationMinutes, LIMITS.durationMinutes),
    };
    const weightKg = roundTo(referenceWeightKg, LIMITS.weightKg.fractionDigits);
    startRequest({
      sendRequest: (fields, signal) =>
        aiClient.estimateExercise({ ...fields, ...activity, weightKg }, signal),
      onSuccess({ estimate }) {
        fillExerciseFields(form, { ...activity, kcal: estimate.kcal, source: 'ai' });
        setResult({ ...activity, ...estimate, weightKg });
      },
    });
  }

  if (state.status === 'pending') {
    return (
      <AiPendingCard title={t('ai.estimating')} onCancel={cancelRequest}>
        <Skeleton width={110} height={28} />
      </AiPendingCard>
    );
  }
  if (state.status !== 'idle') return <AiFailureCard state={state} />;
  if (result && isEqual(buildExerciseFormValues(result), { exerciseName, durationMinutes, exerciseKcal }))
    return <ExerciseResultCard result={result} />;
  return <AiButton label={t('ai.estimateWithAi')} tone="secondary" isCompact onPress={estimateExercise} />;
}
