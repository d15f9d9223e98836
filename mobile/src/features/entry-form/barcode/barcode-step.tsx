import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../../components/stack-screen';
import type { PortionedFood } from '../../../domain/portions';
import { BarcodeInput } from './barcode-input';
import { BarcodeNumber } from './barcode-number';
import { LookupFailureCard, LookupProgressCard } from './lookup-cards';
import { ProductLabelForm } from './product-label-form';
import { useBarcodeLookup } from './use-barcode-lookup';

interface BarcodeStepProps {
  onFound: (portionedFood: PortionedFood) => void;
  onBack: () => void;
}

export function BarcodeStep({ onFound, onBack }: BarcodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { barcode, result, lookUpBarcode, cancelLookup } = useBarcodeLookup(onFound);
  const [isLabelRequested, setIsLabelRequested] = useState(false);

  if (barcode === undefined) return <BarcodeInput onBarcode={lookUpBarcode} onBack={onBack} />;

  if (result && result.status !== 'found' && (result.status !== 'failed' || isLabelRequested))
    return <ProductLabelForm barcode={barcode} result={result} onSaved={onFound} onBack={onBack} />;

  return (
    <SheetScreen title={t('food.barcode.title')} leadingButton="back" onLeadingPress={onBack}>
      {result?.status === 'failed' ? (
        <LookupFailureCard
          reason={result.reason}
          onRetry={() => lookUpBarcode(barcode)}
          onEnterLabel={() => setIsLabelRequested(true)}
        />
      ) : (
        <LookupProgressCard onCancel={cancelLookup} />
      )}
      <BarcodeNumber barcode={barcode} />
    </SheetScreen>
  );
}
