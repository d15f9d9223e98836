import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SheetScreen } from '../../components/stack-screen';
import { ENTRY_KINDS, type Entry, type EntryKind } from '../../domain/entries';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import type { EntryFormValues } from './entry-form-values';
import { ExerciseSegment } from './exercise-segment';
import { MealSegment } from './meal-segment';
import { SaveAsItemButton } from './save-as-item-button';
import { TimeAndSlotChips } from './time-and-slot-chips';
import type { EntrySaving } from './use-entry-saving';
import type { MealSteps } from './use-meal-steps';
import { WeightSegment } from './weight-segment';

interface EntryFormStepProps {
  kind: EntryKind;
  saving: EntrySaving;
  mealSteps: MealSteps;
  onChangeKind: (kind: EntryKind) => void;
}

export function EntryFormStep({ kind, saving, mealSteps, onChangeKind }: EntryFormStepProps): ReactElement {
  const { t } = useTranslation();
  const slot = useWatch<EntryFormValues, 'slot'>({ name: 'slot' });
  const hasName = useWatch({ compute: ({ foodName }: EntryFormValues) => foodName !== '' });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { isSearching, setIsSearching, stopSearch } = mealSteps;
  // A name without calories cannot be saved, so its results get the space above the keyboard.
  const isFooterHidden = isSearching && hasName && isKeyboardVisible;

  function quickAddEntries(entries: Entry[]): void {
    stopSearch();
    void saving.quickAddEntries(entries);
  }

  /** Ends the search first, so that an error in a field that it hides can be seen. */
  function runPrimaryAction(): void {
    setIsSearching(false);
    saving.primaryAction.onPress();
  }

  const formHeader = {
    title: t('entry.addTitle'),
    actions: kind !== 'weight' && <SaveAsItemButton kind={kind} />,
  };
  const searchHeader = {
    title: t(`food.search.titles.${slot}`),
    leadingButton: 'back',
    onLeadingPress: stopSearch,
  } as const;
  return (
    <SheetScreen
      {...(isSearching ? searchHeader : formHeader)}
      footer={!isFooterHidden && <Button label={saving.primaryAction.label} onPress={runPrimaryAction} />}
    >
      {/* Hidden instead of unmounted, because the form validates only mounted fields. */}
      <Column gap="md" style={isSearching && styles.hidden}>
        <SegmentedControl
          label={t('entry.kind')}
          options={ENTRY_KINDS.map((value) => ({ value, label: t(`common.entryKinds.${value}`) }))}
          value={kind}
          onChange={onChangeKind}
        />
        <TimeAndSlotChips hasSlot={kind === 'meal'} />
      </Column>
      {kind === 'meal' && <MealSegment mealSteps={mealSteps} onQuickAdd={quickAddEntries} />}
      {kind === 'exercise' && <ExerciseSegment onQuickAdd={quickAddEntries} />}
      {kind === 'weight' && <WeightSegment />}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
