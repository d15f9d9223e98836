import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RestoreScreen } from '../features/backup/restore-screen';
import { AddEntryScreen } from '../features/entry-form/add-entry-screen';
import { EditEntryScreen } from '../features/entry-form/edit-entry-screen';
import { SavedItemEditorScreen } from '../features/saved-items/saved-item-editor-screen';
import { SavedItemsScreen } from '../features/saved-items/saved-items-screen';
import { AppearanceScreen } from '../features/settings/appearance-screen';
import { DisclaimerScreen } from '../features/settings/disclaimer-screen';
import { GoalsScreen } from '../features/settings/goals-screen';
import { LanguageAndUnitsScreen } from '../features/settings/language-and-units-screen';
import { MealTimesScreen } from '../features/settings/meal-times-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { useHasProfile } from '../hooks/use-has-profile';
import { AI_SHEET_SCREENS, AI_STACK_SCREENS } from './ai-routes';
import { renderBackgroundEffects } from './background-effects';
import { DATA_SHEET_SCREENS, DATA_STACK_SCREENS } from './data-routes';
import { FOOD_SHEET_SCREENS, FOOD_STACK_SCREENS } from './food-routes';
import { HEALTH_SHEET_SCREENS, HEALTH_STACK_SCREENS } from './health-routes';
import { MainTabs } from './main-tabs';
import { OnboardingStack } from './onboarding-stack';
import { PLUS_SHEET_SCREENS, PLUS_STACK_SCREENS } from './plus-routes';
import { renderRootScreenLayout } from './screen-layouts';
import { SHARING_SHEET_SCREENS, SHARING_STACK_SCREENS } from './sharing-routes';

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
        ...FOOD_STACK_SCREENS,
        ...DATA_STACK_SCREENS,
        ...PLUS_STACK_SCREENS,
        ...AI_STACK_SCREENS,
        ...SHARING_STACK_SCREENS,
        ...HEALTH_STACK_SCREENS,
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
        ...FOOD_SHEET_SCREENS,
        ...DATA_SHEET_SCREENS,
        ...PLUS_SHEET_SCREENS,
        ...AI_SHEET_SCREENS,
        ...SHARING_SHEET_SCREENS,
        ...HEALTH_SHEET_SCREENS,
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Gives useNavigation() the route names above and each screen's own parameter types.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
