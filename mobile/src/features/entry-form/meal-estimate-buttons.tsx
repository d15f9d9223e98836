import { CommonActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EstimateDraft } from '../../database/estimate-drafts';
import { usePickPhoto } from '../../hooks/use-pick-photo';
import type { PhotoResult } from '../../services/photo-picker';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import type { EntryFormValues } from './entry-form-values';

/** `children` are further buttons at the end of the row. */
export function MealEstimateButtons({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext<EntryFormValues>();
  const isNarrowScreen = useIsNarrowScreen();
  const pickPhoto = usePickPhoto();

  function readDraft(): EstimateDraft {
    const { foodName, time, slot } = form.getValues();
    return { description: foodName, localDate: time.localDate, slot };
  }

  function openEstimate(photoResult?: PhotoResult): void {
    // Add Entry applies `foodName` when it changes, and AI Estimate can return the same name twice.
    navigation.dispatch(CommonActions.setParams({ foodName: undefined }));
    navigation.navigate('AiEstimate', { draft: readDraft(), photoResult });
  }

  async function estimateFromCamera(): Promise<void> {
    const photoResult = await pickPhoto('camera', readDraft());
    if (photoResult.status !== 'cancelled') openEstimate(photoResult);
  }

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          label={t('ai.estimateWithAi')}
          icon={isNarrowScreen ? undefined : Sparkles}
          tone="secondary"
          isCompact
          onPress={() => openEstimate()}
        />
      </Column>
      <IconButton
        icon={Camera}
        label={t('ai.meal.takePhoto')}
        tone="secondary"
        shape="tile"
        onPress={() => void estimateFromCamera()}
      />
      {children}
    </Row>
  );
}
