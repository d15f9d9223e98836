import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TodayOverview } from '../database/today-overview';
import { getMinuteOfDay } from '../domain/local-date';
import { useFormatters } from '../hooks/use-formatters';
import { useNow } from '../hooks/use-now';
import { useSettings } from '../hooks/use-settings';
import { Row } from '../ui/layout';
import { ListGroup, ListRow } from '../ui/list';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { ValueText } from '../ui/value-text';
import { EXERCISE_STYLE, SLOT_STYLES } from './icon-styles';
import { KcalText } from './kcal-text';

interface DailyGuideCardProps {
  overview: TodayOverview;
  /** Shown at the end of the title line. */
  headerAction?: ReactNode;
  /** Shown below the next meal's row. */
  nextMealAction?: ReactNode;
}

function NextMealRow({
  overview: { mealBudgets, remainingKcal },
}: Pick<DailyGuideCardProps, 'overview'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { mealTimes } = useSettings();
  const minuteOfDay = getMinuteOfDay(useNow());
  const [nextMeal] = mealBudgets;
  if (!nextMeal) {
    const subtitle = t(remainingKcal > 0 ? 'home.guide.snackAvailable' : 'home.guide.nothingLeft');
    return (
      <ListRow
        iconStyle={SLOT_STYLES.snack}
        title={t('home.guide.restOfDay')}
        subtitle={subtitle}
        value={<KcalText kcal={Math.max(0, remainingKcal)} />}
      />
    );
  }
  const { slot, kcal } = nextMeal;
  return (
    <ListRow
      iconStyle={SLOT_STYLES[slot]}
      title={t(`common.slots.${slot}`)}
      subtitle={t(minuteOfDay > mealTimes[slot] ? 'home.guide.overdueMeal' : 'home.guide.nextMeal', {
        time: formatTime(mealTimes[slot]),
      })}
      value={<KcalText kcal={kcal} />}
    />
  );
}

/** The "Left today" card. */
export function DailyGuideCard({
  overview,
  headerAction,
  nextMealAction,
}: DailyGuideCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { remainingKcal, exerciseGuide } = overview;
  const walkingText = t('home.guide.walking', { minutes: formatNumber(exerciseGuide.walkingMinutes) });
  return (
    <ListGroup>
      <View>
        <Row gap="sm" canWrap style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {t(remainingKcal < 0 ? 'home.guide.overGoal' : 'home.guide.title')}
          </Text>
          <Row gap="sm" style={styles.value}>
            <ValueText value={formatNumber(Math.abs(remainingKcal))} unit={t('common.units.kcal')} />
            {headerAction}
          </Row>
        </Row>
        <NextMealRow overview={overview} />
        {nextMealAction}
      </View>
      <View style={styles.lastRow}>
        <ListRow
          iconStyle={EXERCISE_STYLE}
          title={t('home.guide.activity')}
          subtitle={exerciseGuide.kcal > 0 ? walkingText : t('home.guide.activityDone')}
          value={<KcalText kcal={exerciseGuide.kcal} />}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  title: { flexGrow: 1 },
  value: { flexShrink: 1 },
  lastRow: { paddingBottom: 6 },
});
