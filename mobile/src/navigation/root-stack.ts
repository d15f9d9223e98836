import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AiConsentScreen } from '../features/ai-consent/ai-consent-screen';
import { SentDataScreen } from '../features/ai-consent/sent-data-screen';
import { AiEstimateScreen } from '../features/ai-estimate/ai-estimate-screen';
import { AskHistoryScreen } from '../features/ask/ask-history-screen';
import { AskScreen } from '../features/ask/ask-screen';
import { BackupScreen } from '../features/backup/backup-screen';
import { CreateBackupScreen } from '../features/backup/create-backup-screen';
import { RestoreScreen } from '../features/backup/restore-screen';
import { AddEntryScreen } from '../features/entry-form/add-entry-screen';
import { CaloriesOnlyScreen } from '../features/entry-form/calories-only-screen';
import { EditEntryScreen } from '../features/entry-form/edit-entry-screen';
import { ImportExportScreen } from '../features/import-export/import-export-screen';
import { ImportScreen } from '../features/import-export/import-screen';
import { PrivacyPolicyScreen, TermsScreen } from '../features/paywall/legal-screens';
import { PaywallScreen } from '../features/paywall/paywall-screen';
import { PlanScreen } from '../features/paywall/plan-screen';
import { SavedItemEditorScreen } from '../features/saved-items/saved-item-editor-screen';
import { SavedItemsScreen } from '../features/saved-items/saved-items-screen';
import { AppearanceScreen } from '../features/settings/appearance-screen';
import { DisclaimerScreen } from '../features/settings/disclaimer-screen';
import { FoodSourcesScreen } from '../features/settings/food-sources-screen';
import { GoalsScreen } from '../features/settings/goals-screen';
import { HealthScreen } from '../features/settings/health-screen';
import { LanguageAndUnitsScreen } from '../features/settings/language-and-units-screen';
import { MealTimesScreen } from '../features/settings/meal-times-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { EditCardsScreen } from '../features/trends/edit-cards-screen';
import { useHasProfile } from '../hooks/use-has-profile';
import { renderBackgroundEffects } from './background-effects';
import { MainTabs } from './main-tabs';
import { OnboardingStack } from './onboarding-stack';
import { renderRootScreenLayout } from './screen-layouts';

function useNeedsOnboarding(): boolean {
  return !useHasProfile();
}

export const RootStack = createNativeStackNavigator({
  layout: renderBackgroundEffects,
  screenLayout: renderRootScreenLayout,
  screenOptions: { headerShown: false },
  groups: {
    OnboardingScreens: {
      if: useNeedsOnboarding,
      screens: { Onboarding: OnboardingStack, FirstRestore: RestoreScreen },
    },
    StackScreens: {
      if: useHasProfile,
      screens: {
        Tabs: MainTabs,
        Settings: SettingsScreen,
        Goals: GoalsScreen,
        MealTimes: MealTimesScreen,
        Appearance: AppearanceScreen,
        LanguageAndUnits: LanguageAndUnitsScreen,
        Disclaimer: DisclaimerScreen,
        FoodSources: FoodSourcesScreen,
        Backup: BackupScreen,
        CreateBackup: CreateBackupScreen,
        Restore: RestoreScreen,
        ImportExport: ImportExportScreen,
        Import: ImportScreen,
        Privacy: PrivacyScreen,
        Ask: AskScreen,
        AskHistory: AskHistoryScreen,
        Health: HealthScreen,
      },
    },
    SheetScreens: {
      if: useHasProfile,
      screenOptions: { presentation: 'modal', animation: 'slide_from_bottom' },
      screens: {
        AddEntry: AddEntryScreen,
        EditEntry: EditEntryScreen,
        SavedItems: SavedItemsScreen,
        SavedItemEditor: SavedItemEditorScreen,
        CaloriesOnly: CaloriesOnlyScreen,
        Paywall: PaywallScreen,
        Plan: PlanScreen,
        Terms: TermsScreen,
        PrivacyPolicy: PrivacyPolicyScreen,
        AiEstimate: AiEstimateScreen,
        AiConsent: AiConsentScreen,
        SentData: SentDataScreen,
        EditCards: EditCardsScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Gives useNavigation() the route names above and each screen's own parameter types.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
