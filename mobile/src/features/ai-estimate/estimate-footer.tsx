import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiButton } from '../../components/ai/ai-button';
import { truncateName } from '../../domain/limits';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import type { EstimateResult } from './use-meal-estimate';

interface EstimateFooterProps {
  result: EstimateResult | undefined;
  /** False if the text or the photo has changed since `result`. */
  isResultCurrent: boolean;
  isPending: boolean;
  canEstimate: boolean;
  onEstimate: () => void;
}

export function EstimateFooter({
  result,
  isResultCurrent,
  isPending,
  canEstimate,
  onEstimate,
}: EstimateFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function acceptEstimate({ estimate, comments }: EstimateResult): void {
    const { name, confidence, ...nutrition } = estimate;
    const aiComment = comments.join('\n') || null;
    navigation.navigate(
      'AddEntry',
      { mealDraft: { ...nutrition, name: truncateName(name), amountG: null, source: 'ai', aiComment } },
      { pop: true, merge: true },
    );
  }

  return (
    <Column gap="sm">
      {result && (
        <Button
          label={t('ai.meal.accept')}
          tone={isResultCurrent ? 'primary' : 'secondary'}
          isDisabled={isPending}
          onPress={() => acceptEstimate(result)}
        />
      )}
      {!isResultCurrent && (
        <AiButton
          label={t(result ? 'ai.meal.runAgain' : 'ai.meal.run')}
          isDisabled={isPending || !canEstimate}
          onPress={onEstimate}
        />
      )}
    </Column>
  );
}
