import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { deleteEstimateDraft, findEstimateDraft } from '../../database/estimate-drafts';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useAppDependencies } from '../../hooks/use-services';

/** On launch, reopens the estimate during whose photo pick Android destroyed the app's activity. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { database, photoPicker } = useAppDependencies();
  const runWrite = useLocalWrite();

  const recoverEstimate = useEffectEvent(async () => {
    const draft = findEstimateDraft(database);
    if (draft === null) return;
    const photoResult = await photoPicker.recoverPhoto();
    await runWrite(() => deleteEstimateDraft(database));
    if (photoResult.status === 'cancelled') return;
    navigation.navigate('AddEntry', {
      localDate: draft.localDate,
      slot: draft.slot,
      foodName: draft.description,
    });
    navigation.navigate('AiEstimate', { draft, photoResult });
  });
  useEffect(() => void recoverEstimate(), []);
}
