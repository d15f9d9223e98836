import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EstimateDraft } from '../../database/estimate-drafts';
import { usePickPhoto } from '../../hooks/use-pick-photo';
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

  async function estimateFromCamera(): Promise<void> {
    const draft = readDraft();
    const photoResult = await pickPhoto('camera', draft);
    if (photoResult.status !== 'cancelled') navigation.navigate('AiEstimate', { draft, photoResult });
  }

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          label={t('ai.estimateWithAi')}
          icon={isNarrowScreen ? undefined : Sparkles}
          tone="secondary"
          isCompact
          onPress={() => navigation.navigate('AiEstimate', { draft: readDraft() })}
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
