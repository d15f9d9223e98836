import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';

interface AmountTexts {
  /** Returns "Bowl, 150 g", or whichever of the two parts is not null. */
  describeAmount: (label: string | null, amountG: number | null) => string;
}

export function useAmountTexts(): AmountTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return {
    describeAmount(label, amountG) {
      if (amountG === null) return label ?? '';
      const amount = t('food.grams', { grams: formatNumber(amountG, Number.isInteger(amountG) ? 0 : 1) });
      return label === null ? amount : t('food.nameWithAmount', { name: label, amount });
    },
  };
}
