import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../../components/forms/form-row';
import type { FieldSpec } from '../../../components/forms/use-field-specs';
import { SheetScreen } from '../../../components/stack-screen';
import { parseBarcode } from '../../../domain/barcodes';
import { useServices } from '../../../hooks/use-services';
import { Button, TextButton } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Footnote } from '../../../ui/list';
import { StateCard } from '../../../ui/state-card';
import { Text } from '../../../ui/text';
import { useCameraStatus } from './use-camera-status';
import { Viewfinder } from './viewfinder';

interface BarcodeInputProps {
  onBarcode: (barcode: string) => void;
  onBack: () => void;
}

function CameraProblemCard({ problem }: { problem: 'denied' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <StateCard
      icon={CameraOff}
      color="salt"
      title={t(`food.barcode.camera.${problem}.title`)}
      message={t(`food.barcode.camera.${problem}.message`)}
    >
      {problem === 'denied' && (
        <Button
          label={t('common.openSettings')}
          tone="secondary"
          isCompact
          onPress={() => device.openAppSettings()}
        />
      )}
    </StateCard>
  );
}

/** Reads a barcode with the camera, or takes its typed digits. */
export function BarcodeInput({ onBarcode, onBack }: BarcodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { cameraStatus, reportCameraError } = useCameraStatus();
  const [isTypingChosen, setIsTypingChosen] = useState(false);
  const form = useForm({ defaultValues: { digits: '' } });
  const hasCameraProblem = cameraStatus === 'denied' || cameraStatus === 'unavailable';
  const headerProps = {
    title: t('food.barcode.title'),
    leadingButton: 'back',
    onLeadingPress: onBack,
  } as const;

  if (!isTypingChosen && !hasCameraProblem) {
    return (
      <SheetScreen
        {...headerProps}
        footer={
          <Button
            icon={Keyboard}
            label={t('food.barcode.typeCode')}
            tone="secondary"
            onPress={() => setIsTypingChosen(true)}
          />
        }
      >
        <Viewfinder isActive={cameraStatus === 'granted'} onBarcode={onBarcode} onError={reportCameraError} />
        <Column gap="xs">
          <Text weight="semibold" align="center">
            {t('food.barcode.hint')}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary" align="center">
            {t('food.barcode.privacy')}
          </Text>
        </Column>
      </SheetScreen>
    );
  }

  const digitsSpec: FieldSpec = {
    label: t('food.barcode.code'),
    placeholder: t('food.barcode.codePlaceholder'),
    inputMode: 'numeric',
    validateText: (text) => parseBarcode(text) !== null || t('food.barcode.codeError'),
  };
  const submitDigits = form.handleSubmit(({ digits }) => {
    const barcode = parseBarcode(digits);
    if (barcode !== null) onBarcode(barcode);
  });

  return (
    <FormProvider {...form}>
      <SheetScreen
        {...headerProps}
        footer={<Button label={t('food.barcode.lookUp')} onPress={() => submitDigits()} />}
      >
        {hasCameraProblem && <CameraProblemCard problem={cameraStatus} />}
        <FormRow<{ digits: string }>
          fields={{ digits: digitsSpec }}
          autoFocusField={isTypingChosen ? 'digits' : undefined}
        />
        <Footnote>{t('food.barcode.privacy')}</Footnote>
        {!hasCameraProblem && (
          <TextButton label={t('food.barcode.useCamera')} onPress={() => setIsTypingChosen(false)} />
        )}
      </SheetScreen>
    </FormProvider>
  );
}
