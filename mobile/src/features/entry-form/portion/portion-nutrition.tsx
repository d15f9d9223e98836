import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NutrientValue } from '../../../components/nutrient-value';
import { MACRONUTRIENTS, type Nutrition } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';
import { Row } from '../../../ui/layout';

export function PortionNutrition({ nutrition }: { nutrition: Nutrition | null }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatValue(key: keyof Nutrition): string {
    const value = nutrition?.[key] ?? null;
    return value === null ? t('common.noValue') : formatNumber(value);
  }

  return (
    <Row gap="xs" align="flex-start" canWrap>
      <NutrientValue label={t('fields.numbers.mealKcal.label')} color="intake" value={formatValue('kcal')} />
      {MACRONUTRIENTS.map((nutrient) => (
        <NutrientValue
          key={nutrient}
          label={t(`common.metrics.${nutrient}`)}
          color={nutrient}
          value={formatValue(`${nutrient}G`)}
          unit={t('common.units.g')}
        />
      ))}
    </Row>
  );
}
