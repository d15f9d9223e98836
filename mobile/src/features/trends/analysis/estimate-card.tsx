import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareableCard } from '../../../components/sharing/shareable-card';
import { getPeriod } from '../../../domain/period';
import { useToday } from '../../../hooks/use-now';
import { Badge } from '../../../ui/badge';
import type { IconStyle } from '../../../ui/icon';

/** A card that is labelled as an estimate. It describes today, whichever period is selected. */
export function EstimateCard(
  props: PropsWithChildren<{ title: string; iconStyle: IconStyle }>,
): ReactElement {
  const { t } = useTranslation();
  const period = getPeriod('day', useToday());
  return (
    <ShareableCard {...props} period={period} badge={<Badge label={t('common.estimate')} tone="plus" />} />
  );
}
