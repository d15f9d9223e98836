import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MACRONUTRIENTS, type Nutrition } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';
import { Dot } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';
import { useIsLargeText } from '../../../ui/use-is-large-text';
import { ValueText } from '../../../ui/value-text';

interface NutritionColumnProps {
  label: string;
  color: ColorName;
  value: number | null;
  unit?: string;
}

function NutritionColumn({ label, color, value, unit }: NutritionColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Column accessible style={{ flexGrow: 1, flexBasis: useIsLargeText() ? '40%' : 'auto' }}>
      <Row gap="xs">
        <Dot color={color} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
      <ValueText value={value === null ? t('common.noValue') : formatNumber(value)} unit={unit} />
    </Column>
  );
}

export function PortionNutrition({ nutrition }: { nutrition: Nutrition | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start" canWrap>
      <NutritionColumn
        label={t('fields.numbers.mealKcal.label')}
        color="intake"
        value={nutrition?.kcal ?? null}
      />
      {MACRONUTRIENTS.map((nutrient) => (
        <NutritionColumn
          key={nutrient}
          label={t(`common.metrics.${nutrient}`)}
          color={nutrient}
          value={nutrition?.[`${nutrient}G`] ?? null}
          unit={t('common.units.g')}
        />
      ))}
    </Row>
  );
}
