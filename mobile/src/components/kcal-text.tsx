import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';
import { ValueText } from '../ui/value-text';

interface KcalTextProps {
  kcal: number;
  isSigned?: boolean;
  variant?: 'hero' | 'value' | 'title';
}

export function KcalText({ kcal, isSigned, variant = 'title' }: KcalTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  return (
    <ValueText
      variant={variant}
      value={isSigned ? formatSignedNumber(kcal) : formatNumber(kcal)}
      unit={t('common.units.kcal')}
      isTabular={variant === 'title'}
    />
  );
}
