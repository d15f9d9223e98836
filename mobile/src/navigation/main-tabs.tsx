import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../features/home/home-screen';
import { ReportsScreen } from '../features/reports/reports-screen';
import { TimelineScreen } from '../features/timeline/timeline-screen';
import { TrendsScreen } from '../features/trends/trends-screen';
import { renderNestedScreenLayout } from './screen-layouts';
import { TabBar } from './tab-bar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: renderNestedScreenLayout,
  screenOptions: { headerShown: false },
  screens: { Home: HomeScreen, Timeline: TimelineScreen, Trends: TrendsScreen, Reports: ReportsScreen },
});
