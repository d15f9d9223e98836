import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';
import { ValueText } from '../ui/value-text';

interface KcalTextProps {
  kcal: number;
  isSigned?: boolean;
  variant?: 'hero' | 'value' | 'title';
  align?: 'center';
}

export function KcalText({ kcal, isSigned, variant = 'title', align }: KcalTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  return (
    <ValueText
      variant={variant}
      align={align}
      value={isSigned ? formatSignedNumber(kcal) : formatNumber(kcal)}
      unit={t('common.units.kcal')}
      isTabular={variant === 'title'}
    />
  );
}
