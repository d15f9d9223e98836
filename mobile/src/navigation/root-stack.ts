import { createNativeStackNavigator } from '@react-navigation/native-stack';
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
import { MainTabs } from './main-tabs';
import { OnboardingStack } from './onboarding-stack';
import { renderRootScreenLayout } from './screen-layouts';

function useNeedsOnboarding(): boolean {
  return !useHasProfile();
}

export const RootStack = createNativeStackNavigator({
  screenLayout: renderRootScreenLayout,
  screenOptions: { headerShown: false },
  groups: {
    OnboardingScreens: {
      if: useNeedsOnboarding,
      screens: { Onboarding: OnboardingStack },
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
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Gives useNavigation() the route names above and each screen's own parameter types.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
