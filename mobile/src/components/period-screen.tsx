import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodSize } from '../domain/period';
import type { PeriodSelection } from '../hooks/use-period-selection';
import { SegmentedControl } from '../ui/segmented-control';
import { SPACING } from '../ui/theme';
import { PeriodPager, TodayChip } from './period-pager';
import { TabScreen } from './tab-screen';

interface PeriodScreenProps<Size extends PeriodSize> extends PropsWithChildren {
  title: string;
  action: ReactNode;
  selection: PeriodSelection<Size>;
  sizeOptions: ComponentProps<typeof SegmentedControl<Size>>['options'];
}

/** A tab whose period controls stay above `children`, which contain their own scrolling list. */
export function PeriodScreen<Size extends PeriodSize>({
  title,
  action,
  selection: { period, selectSize, selectPeriod },
  sizeOptions,
  children,
}: PeriodScreenProps<Size>): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <TodayChip period={period} onChange={selectPeriod} />
      {action}
    </>
  );
  return (
    <TabScreen title={title} isScrollable={false} actions={actions}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('trends.period.label')}
          options={sizeOptions}
          value={period.size}
          onChange={selectSize}
        />
        <PeriodPager period={period} onChange={selectPeriod} />
      </View>
      {children}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.lg } });
