import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimelineParams } from '../features/timeline/timeline-screen';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { useColors } from '../ui/theme-context';
import { Touchable } from '../ui/touchable';
import { AddEntryButton } from './add-entry-button';

const TABS = [
  { routeName: 'Home', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'Timeline', labelKey: 'common.tabs.timeline', icon: List },
  { routeName: 'Trends', labelKey: 'common.tabs.trends', icon: ChartNoAxesColumn },
  { routeName: 'Reports', labelKey: 'common.tabs.reports', icon: FileText },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const focusedRoute = state.routes[state.index];
  const timelineParams: TimelineParams = focusedRoute?.name === 'Timeline' ? focusedRoute.params : undefined;

  const tabButtons = TABS.map(({ routeName, labelKey, icon }) => {
    const isFocused = routeName === focusedRoute?.name;
    const color = isFocused ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        accessibilityState={{ selected: isFocused }}
        onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
        style={styles.tab}
      >
        <Icon icon={icon} color={color} size={24} />
        <Text variant="tabLabel" color={color} numberOfLines={1}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });

  return (
    <Row
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.separator,
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
        },
      ]}
    >
      {tabButtons.slice(0, TABS.length / 2)}
      <AddEntryButton localDate={timelineParams?.localDate} />
      {tabButtons.slice(TABS.length / 2)}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: SPACING.xs },
  tab: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
