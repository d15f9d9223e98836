import type { MealEstimateRequest, MealEstimateResponse } from '@calorie-balance/contracts/estimates';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useAiRequest, type AiRequestControls } from '../../hooks/use-ai-request';
import { useServices } from '../../hooks/use-services';

export type MealSubject = Pick<MealEstimateRequest, 'description' | 'photoBase64'>;

interface CommentChange {
  kind: 'added' | 'removed';
  comment: string;
  previousKcal: number;
}

export interface EstimateResult extends Pick<MealEstimateResponse, 'estimate' | 'sources'> {
  subject: MealSubject;
  comments: string[];
  change?: CommentChange;
}

interface MealEstimateControls extends Omit<AiRequestControls, 'startRequest'> {
  /** The latest estimate. It stays while a later request is pending or has failed. */
  result: EstimateResult | undefined;
  estimateMeal: (subject: MealSubject) => void;
  addComment: (comment: string, onApplied?: () => void) => void;
  removeComment: (comment: string) => void;
}

export function useMealEstimate(): MealEstimateControls {
  const { aiClient, controls } = useServices();
  const { startRequest, ...request } = useAiRequest();
  const [results, setResults] = useState<EstimateResult[]>([]);
  const result = results.at(-1);

  function runEstimate(input: Omit<EstimateResult, 'estimate' | 'sources'>, onApplied?: () => void): void {
    const { subject, comments } = input;

    function showResult({ estimate, sources }: Pick<EstimateResult, 'estimate' | 'sources'>): void {
      setResults((earlierResults) => [...earlierResults, { ...input, estimate, sources }]);
      controls.playHaptic('success');
      onApplied?.();
    }

    // Returning to an earlier input, as by removing the last comment, spends no allowance.
    const cachedResult = results.find((candidate) =>
      isEqual([candidate.subject, candidate.comments], [subject, comments]),
    );
    if (cachedResult) {
      request.resetRequest();
      showResult(cachedResult);
    } else {
      startRequest<MealEstimateResponse>({
        sendRequest: (fields, signal) => aiClient.estimateMeal({ ...fields, ...subject, comments }, signal),
        onSuccess: showResult,
      });
    }
  }

  function changeComments(kind: CommentChange['kind'], comment: string, onApplied?: () => void): void {
    if (!result) return;
    const otherComments = result.comments.filter((text) => text !== comment);
    const comments = kind === 'added' ? [...otherComments, comment] : otherComments;
    const change = { kind, comment, previousKcal: result.estimate.kcal };
    runEstimate({ subject: result.subject, comments, change }, onApplied);
  }

  return {
    ...request,
    result,
    estimateMeal: (subject) => runEstimate({ subject, comments: [] }),
    addComment: (comment, onApplied) => changeComments('added', comment, onApplied),
    removeComment: (comment) => changeComments('removed', comment),
  };
}
