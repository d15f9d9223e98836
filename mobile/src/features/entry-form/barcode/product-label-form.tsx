import PackageSearch from 'lucide-react-native/icons/package-search';
import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readOptionalNumber } from '../../../components/forms/field-text';
import { FoodFields, readFood } from '../../../components/forms/food-fields';
import { FormRow } from '../../../components/forms/form-row';
import type { FieldSpec } from '../../../components/forms/use-field-specs';
import { SheetScreen } from '../../../components/stack-screen';
import { upsertSavedItem } from '../../../database/saved-items';
import { AMOUNT_LIMITS, buildOwnPortionedFood, type PortionedFood } from '../../../domain/portions';
import { useDoubleTapGuard } from '../../../hooks/use-double-tap-guard';
import { useLocalWrite } from '../../../hooks/use-local-write';
import type { ProductLookupResult } from '../../../services/product-database';
import { Button } from '../../../ui/button';
import { Footnote } from '../../../ui/list';
import { StateCard } from '../../../ui/state-card';
import type { EntryFormValues } from '../entry-form-values';
import { clearMealFields } from '../fill-form';
import { useAmountSpec } from '../portion/use-amount-spec';
import { BarcodeNumber } from './barcode-number';

interface ProductLabelFormProps {
  barcode: string;
  result: Exclude<ProductLookupResult, { status: 'found' }>;
  onSaved: (portionedFood: PortionedFood) => void;
  onBack: () => void;
}

/** Saves a typed label as an item with `barcode`. It uses the meal form's fields, so Back loses no text. */
export function ProductLabelForm({ barcode, result, onSaved, onBack }: ProductLabelFormProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const { handleSubmit, reset, setValue } = useFormContext<EntryFormValues>();
  const gramsSpec = useAmountSpec('grams');
  const amountSpec: FieldSpec = {
    ...gramsSpec,
    label: t('food.barcode.label.amount'),
    validateText: (text) => text.trim() === '' || gramsSpec.validateText(text),
  };

  useEffect(() => {
    if (result.status === 'incomplete' && result.name !== '') setValue('foodName', result.name);
  }, [result, setValue]);

  async function saveProduct(values: EntryFormValues): Promise<void> {
    const food = {
      ...readFood(values),
      amountG: readOptionalNumber(values.labelAmountG, AMOUNT_LIMITS.grams),
    };
    const isSaved = await runWrite(({ database, device }) =>
      upsertSavedItem(database, {
        kind: 'meal',
        id: device.generateId(),
        ...food,
        barcode,
        isFavorite: false,
      }),
    );
    if (!isSaved) return;
    clearMealFields({ reset });
    onSaved(buildOwnPortionedFood({ ...food, source: 'barcode' }));
  }

  const saveOnce = useDoubleTapGuard(handleSubmit(saveProduct));
  return (
    <SheetScreen
      title={t('food.barcode.label.title')}
      leadingButton="back"
      onLeadingPress={onBack}
      footer={<Button label={t('food.barcode.label.save')} onPress={saveOnce} />}
    >
      <StateCard
        icon={PackageSearch}
        color="intake"
        title={t(`food.barcode.label.headings.${result.status}`)}
        message={t('food.barcode.label.message')}
      />
      <FoodFields />
      <FormRow<EntryFormValues> fields={{ labelAmountG: amountSpec }} />
      <Footnote>{t('food.barcode.label.amountHint')}</Footnote>
      <BarcodeNumber barcode={barcode} />
    </SheetScreen>
  );
}
