import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GoalStepScreen } from '../features/onboarding/goal-step-screen';
import { HealthStepScreen } from '../features/onboarding/health-step-screen';
import { MealTimesStepScreen } from '../features/onboarding/meal-times-step-screen';
import { OnboardingFormProvider } from '../features/onboarding/onboarding-form';
import { ProfileStepScreen } from '../features/onboarding/profile-step-screen';
import { WelcomeScreen } from '../features/onboarding/welcome-screen';
import { renderNestedScreenLayout } from './screen-layouts';

export const OnboardingStack = createNativeStackNavigator({
  layout: ({ children }) => <OnboardingFormProvider>{children}</OnboardingFormProvider>,
  screenLayout: renderNestedScreenLayout,
  screenOptions: { headerShown: false },
  screens: {
    Welcome: WelcomeScreen,
    ProfileStep: ProfileStepScreen,
    HealthStep: HealthStepScreen,
    GoalStep: GoalStepScreen,
    MealTimesStep: MealTimesStepScreen,
  },
});
