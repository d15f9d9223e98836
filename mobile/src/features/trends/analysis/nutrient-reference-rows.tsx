import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoverageText } from '../../../components/analysis/use-coverage-text';
import { getProfile } from '../../../database/profile';
import type { DailySummary } from '../../../domain/daily-summary';
import { calculateStatistics, METRIC_SELECTORS } from '../../../domain/metrics';
import { calculateEnergyPercents, calculateNutrientCoverage } from '../../../domain/nutrient-coverage';
import { MACRONUTRIENTS, type Macronutrient } from '../../../domain/nutrition';
import { judgeEnergyPercent, judgeSalt, REFERENCE_VALUES } from '../../../domain/reference-values';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { ReferenceRow } from './reference-row';

interface NutrientRowProps {
  loggedDays: readonly DailySummary[];
}

const PERCENT_DOMAIN = { min: 0, max: 80 };
const SALT_DOMAIN_G = { min: 0, max: 15 };

export function MacronutrientReferenceRow({
  loggedDays,
  nutrient,
}: NutrientRowProps & { nutrient: Macronutrient }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const coverageText = useCoverageText(calculateNutrientCoverage(loggedDays, nutrient));
  const percent = calculateEnergyPercents(loggedDays)?.[nutrient] ?? null;
  // Each share depends on all three nutrients.
  const isCovered = MACRONUTRIENTS.every(
    (macronutrient) => calculateNutrientCoverage(loggedDays, macronutrient).isSufficient,
  );
  const referenceRange = REFERENCE_VALUES.energyPercent[nutrient];
  return (
    <ReferenceRow
      label={t(`common.metrics.${nutrient}`)}
      value={percent}
      formatValue={formatNumber}
      unit={t('common.units.percent')}
      verdict={percent !== null && isCovered ? judgeEnergyPercent(nutrient, percent) : null}
      captions={[t('analysis.reference.percentRange', referenceRange), coverageText]}
      domain={PERCENT_DOMAIN}
      highlightedRange={referenceRange}
      color={nutrient}
    />
  );
}

export function SaltReferenceRow({ loggedDays }: NutrientRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { sex } = useLocalQuery(['profile'], getProfile);
  const coverage = calculateNutrientCoverage(loggedDays, 'salt');
  const coverageText = useCoverageText(coverage);
  const salt = calculateStatistics(loggedDays, METRIC_SELECTORS.salt);
  const limitG = REFERENCE_VALUES.saltLimitG[sex];
  return (
    <ReferenceRow
      label={t('common.metrics.salt')}
      value={salt?.average ?? null}
      formatValue={(grams) => formatNumber(grams, 1)}
      unit={t('common.units.g')}
      verdict={salt && coverage.isSufficient ? judgeSalt(salt.average, sex) : null}
      captions={[t('analysis.reference.saltLimit', { grams: formatNumber(limitG, 1) }), coverageText]}
      domain={SALT_DOMAIN_G}
      highlightedRange={{ min: 0, max: limitG }}
      color="salt"
    />
  );
}
