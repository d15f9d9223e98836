import type { StaticScreenProps } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteEntrySheet } from '../../components/delete-entry-sheet';
import { ExerciseFields } from '../../components/forms/exercise-fields';
import { FoodFields } from '../../components/forms/food-fields';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { SheetScreen } from '../../components/stack-screen';
import { useLogAgain } from '../../components/use-log-again';
import type { Entry } from '../../domain/entries';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useEntryWrites } from '../../hooks/use-entry-writes';
import { useSettings } from '../../hooks/use-settings';
import { Button, TextButton } from '../../ui/button';
import { buildFormValues, readEditedEntry } from './entry-form-values';
import { SaveAsItemButton } from './save-as-item-button';
import { TimeAndSlotChips } from './time-and-slot-chips';
import { TypedMealSummary } from './typed-meal-summary';
import { UntrackedSwitch } from './untracked-switch';
import { WeightFields } from './weight-fields';

export function EditEntryScreen({ route }: StaticScreenProps<{ entry: Entry }>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const { weightUnit } = useSettings();
  const { replaceEntry } = useEntryWrites();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const form = useForm({ defaultValues: buildFormValues(entry, weightUnit) });
  const { submitForm, closeScreen, discardSheet } = useFormScreen(form, (values) =>
    replaceEntry(entry, readEditedEntry(values, entry, weightUnit)),
  );
  const { logEntryAgain, slotSheet } = useLogAgain(closeScreen);
  const logAgainOnce = useDoubleTapGuard(() => logEntryAgain(entry));

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={t(`entry.editTitles.${entry.kind}`)}
        actions={entry.kind !== 'weight' && <SaveAsItemButton kind={entry.kind} />}
        footer={
          <Button label={t('common.save')} onPress={form.formState.isDirty ? submitForm : closeScreen} />
        }
      >
        <TimeAndSlotChips hasSlot={entry.kind === 'meal'} />
        {entry.kind === 'meal' && <FoodFields />}
        {entry.kind === 'meal' && <TypedMealSummary editedEntry={entry} />}
        {entry.kind === 'exercise' && <ExerciseFields />}
        {entry.kind === 'exercise' && <UntrackedSwitch />}
        {entry.kind === 'weight' && <WeightFields />}
        {entry.kind !== 'weight' && (
          <Button
            icon={Repeat}
            label={t('entry.logAgain')}
            tone="secondary"
            isCompact
            isDisabled={form.formState.isDirty}
            onPress={logAgainOnce}
          />
        )}
        <TextButton label={t('common.delete')} color="danger" onPress={() => setIsDeleteSheetOpen(true)} />
        {isDeleteSheetOpen && (
          <DeleteEntrySheet
            entry={entry}
            onClose={() => setIsDeleteSheetOpen(false)}
            onDeleted={closeScreen}
          />
        )}
        {slotSheet}
        {discardSheet}
      </SheetScreen>
    </FormProvider>
  );
}
