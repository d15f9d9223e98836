import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/forms/form-row';
import {
  buildProfileFormValues,
  ProfileFields,
  readProfile,
  type ProfileFormValues,
} from '../../components/forms/profile-fields';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { StackScreen } from '../../components/stack-screen';
import type { Database } from '../../database/database';
import { saveGoals } from '../../database/goals';
import { getProfile, saveProfile } from '../../database/profile';
import type { Goals } from '../../domain/goals';
import type { Profile } from '../../domain/profile';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useSettings } from '../../hooks/use-settings';
import { useUndoableWrite } from '../../hooks/use-undoable-write';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Footnote, SectionHeader } from '../../ui/list';
import { CalorieGoalFields } from './calorie-goal-fields';
import { buildGoalsFormValues, readGoals, type GoalsFormValues } from './goals-form-values';
import { MacronutrientGoalFields } from './macronutrient-goal-fields';

function saveProfileAndGoals(database: Database, profile: Profile, goals: Goals): void {
  database.transaction((transaction) => {
    saveProfile(transaction, profile);
    saveGoals(transaction, goals);
  });
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { weightUnit, heightUnit } = useSettings();
  const { getNumberSpec } = useFieldSpecs();
  const runUndoableWrite = useUndoableWrite();
  const previousProfile = useLocalQuery(['profile'], getProfile);
  const { summary, latestWeight } = useTodayOverview();
  const { goals: previousGoals, localDate: today } = summary;
  const form = useForm({
    defaultValues: {
      ...buildProfileFormValues(previousProfile),
      ...buildGoalsFormValues(previousGoals, weightUnit),
    },
  });
  const { dirtyFields } = form.formState;

  function saveValues(values: GoalsFormValues & ProfileFormValues): Promise<boolean> {
    const typedProfile = readProfile(values, heightUnit, today);
    // The fields show a rounded height, which must not replace the stored one unless it was edited.
    const isHeightEdited = dirtyFields.heightCm || dirtyFields.heightFeet || dirtyFields.heightInches;
    const profile = isHeightEdited ? typedProfile : { ...typedProfile, heightCm: previousProfile.heightCm };
    const goals = readGoals(values, {
      previousGoals,
      latestWeightKg: latestWeight?.weightKg ?? null,
      today,
      weightUnit,
    });
    return runUndoableWrite({
      message: t('common.changesSaved'),
      applyChange: (database) => saveProfileAndGoals(database, profile, goals),
      revertChange: (database) => saveProfileAndGoals(database, previousProfile, previousGoals),
    });
  }

  const { submitForm, discardSheet } = useFormScreen(form, saveValues);
  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('settings.rows.goals')}
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        <SectionHeader title={t('settings.goals.calories')} />
        <CalorieGoalFields />
        <SectionHeader title={t('settings.goals.body')} />
        <FormRow<GoalsFormValues>
          fields={{
            targetWeight: getNumberSpec('targetWeight'),
            bodyFatPercent: getNumberSpec('bodyFatPercent'),
          }}
        />
        <SectionHeader title={t('settings.goals.macronutrients')} />
        <MacronutrientGoalFields />
        <SectionHeader title={t('settings.goals.habits')} />
        <Column gap="sm">
          <FormRow<GoalsFormValues>
            fields={{ stepGoal: getNumberSpec('stepGoal'), sleepGoalHours: getNumberSpec('sleepGoalHours') }}
          />
          <FormRow<GoalsFormValues>
            fields={{ waterGoalMl: getNumberSpec('waterGoalMl'), saltGoalG: getNumberSpec('saltGoalG') }}
          />
        </Column>
        <Footnote>{t('settings.goals.effectiveNote')}</Footnote>
        <SectionHeader title={t('settings.goals.profile')} />
        <ProfileFields />
        {discardSheet}
      </StackScreen>
    </FormProvider>
  );
}
