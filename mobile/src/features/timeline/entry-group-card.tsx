import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLogAgain } from '../../components/use-log-again';
import type { DailySummary } from '../../domain/daily-summary';
import type { MealSlot } from '../../domain/meal-slots';
import { useFormatters } from '../../hooks/use-formatters';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListGroup, SectionHeader } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { EntryRow } from './entry-row';
import type { EntryGroup } from './group-entries';

function MealHeader({ group, slot }: { group: EntryGroup; slot: MealSlot }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { logMealAgain, slotSheet } = useLogAgain();
  const title = t(`common.slots.${slot}`);
  return (
    <SectionHeader
      title={title}
      trailing={
        <Row>
          <Text variant="label" weight="semibold" color="textSecondary">
            {t('common.kcalValue', { kcal: formatNumber(group.intakeKcal) })}
          </Text>
          <View style={styles.repeatButton}>
            <IconButton
              icon={Repeat}
              label={t('timeline.logMealAgain', { slot: title })}
              tone="plain"
              color="primary"
              onPress={() => logMealAgain(group.entries.filter((entry) => entry.kind === 'meal'))}
            />
          </View>
          {slotSheet}
        </Row>
      }
    />
  );
}

export function EntryGroupCard({
  group,
  summary,
}: {
  group: EntryGroup;
  summary: DailySummary;
}): ReactElement {
  return (
    <>
      {group.slot && <MealHeader group={group} slot={group.slot} />}
      <ListGroup>
        {group.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} summary={summary} />
        ))}
      </ListGroup>
    </>
  );
}

// The touch area extends past the header's line without adding height.
const styles = StyleSheet.create({ repeatButton: { marginVertical: -SPACING.md, marginRight: -SPACING.sm } });
