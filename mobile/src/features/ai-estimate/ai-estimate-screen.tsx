import { MAX_DESCRIPTION_LENGTH } from '@calorie-balance/contracts/estimates';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SheetScreen } from '../../components/stack-screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import type { EstimateDraft } from '../../database/estimate-drafts';
import { usePickPhoto } from '../../hooks/use-pick-photo';
import { useSettings } from '../../hooks/use-settings';
import type { PhotoResult, PhotoSource } from '../../services/photo-picker';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { AllowanceBadge } from './allowance-badge';
import { CommentEditor } from './comment-editor';
import { EstimateCard, PendingEstimateCard } from './estimate-card';
import { EstimateFooter } from './estimate-footer';
import { EstimateIntro } from './estimate-intro';
import { EstimateNotice } from './estimate-notice';
import { SubjectEditor } from './subject-editor';
import { useMealEstimate, type MealSubject } from './use-meal-estimate';

type AiEstimateParams = {
  draft: EstimateDraft;
  /** The outcome of a pick that was made before this screen opened. */
  photoResult?: PhotoResult;
};

function isValidSubject({ description, photoBase64 }: MealSubject): boolean {
  return description === undefined ? photoBase64 !== undefined : description.length <= MAX_DESCRIPTION_LENGTH;
}

export function AiEstimateScreen({ route }: StaticScreenProps<AiEstimateParams>): ReactElement {
  const { draft, photoResult } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAiConsent } = useSettings();
  const isLargeText = useIsLargeText();
  const pickPhoto = usePickPhoto();
  const { state, result, estimateMeal, addComment, removeComment, cancelRequest, resetRequest } =
    useMealEstimate();
  const [description, setDescription] = useState(draft.description);
  const [photoBase64, setPhotoBase64] = useState(
    photoResult?.status === 'picked' ? photoResult.photoBase64 : undefined,
  );
  const [photoFailure, setPhotoFailure] = useState(
    photoResult?.status === 'failed' ? photoResult.reason : null,
  );

  const subject = { description: description.trim() || undefined, photoBase64 };
  const isPending = state.status === 'pending';
  const isResultCurrent = isEqual(result?.subject, subject);
  const hasUnsavedInput =
    result !== undefined || photoBase64 !== undefined || description !== draft.description;
  // NAVIGATE returns to Add Entry with the estimate or the typed text.
  const discardSheet = useDiscardGuard(hasUnsavedInput, ({ type }) => type === 'NAVIGATE');

  function runEstimate(newSubject: MealSubject): void {
    if (!isValidSubject(newSubject)) return;
    Keyboard.dismiss();
    estimateMeal(newSubject);
  }

  function changeSubject(newDescription: string, newPhotoBase64: string | undefined): void {
    resetRequest();
    setPhotoFailure(null);
    setDescription(newDescription);
    setPhotoBase64(newPhotoBase64);
  }

  async function estimateFromPhoto(source: PhotoSource): Promise<void> {
    const newResult = await pickPhoto(source, { ...draft, description });
    if (newResult.status === 'failed') setPhotoFailure(newResult.reason);
    if (newResult.status !== 'picked') return;
    changeSubject(description, newResult.photoBase64);
    runEstimate({ ...subject, photoBase64: newResult.photoBase64 });
  }

  function submitSubject(): void {
    setPhotoFailure(null);
    // A new request ID would be charged again if only the response of the failed request was lost.
    if (state.status === 'failed' && !isResultCurrent) state.retryRequest();
    else runEstimate(subject);
  }

  // The tap in Add Entry already asked for an estimate. Without consent, the user sees the input first.
  const estimateOnOpen = useEffectEvent(() => {
    if (hasAiConsent && photoFailure === null) runEstimate(subject);
  });
  useEffect(() => estimateOnOpen(), []);

  return (
    <SheetScreen
      title={t('ai.meal.title')}
      leadingButton="back"
      actions={!isLargeText && <AllowanceBadge />}
      footer={
        <EstimateFooter
          result={result}
          isResultCurrent={isResultCurrent}
          isPending={isPending}
          canEstimate={isValidSubject(subject) && state.status !== 'limitReached'}
          onEstimate={submitSubject}
        />
      }
    >
      <SubjectEditor
        trailing={isLargeText && <AllowanceBadge />}
        description={description}
        photoBase64={photoBase64}
        onChange={changeSubject}
        onSubmit={submitSubject}
        onPickPhoto={estimateFromPhoto}
      />
      <EstimateNotice
        state={state}
        photoFailure={photoFailure}
        onPickPhoto={estimateFromPhoto}
        onEnterByHand={() =>
          navigation.navigate('AddEntry', { foodName: description.trim() }, { pop: true, merge: true })
        }
        fallback={
          !result &&
          !isPending &&
          photoBase64 === undefined && <EstimateIntro onSelectExample={setDescription} />
        }
      />
      {isPending && <PendingEstimateCard onCancel={cancelRequest} />}
      {result && !isPending && <EstimateCard result={result} />}
      {result && isResultCurrent && (
        <CommentEditor
          comments={result.comments}
          isPending={isPending}
          onAdd={addComment}
          onRemove={removeComment}
        />
      )}
      {discardSheet}
    </SheetScreen>
  );
}
