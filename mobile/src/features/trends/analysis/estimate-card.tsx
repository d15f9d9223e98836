import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareableCard } from '../../../components/sharing/shareable-card';
import { getPeriod } from '../../../domain/period';
import { useToday } from '../../../hooks/use-now';
import { Badge } from '../../../ui/badge';
import type { IconStyle } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useIsLargeText } from '../../../ui/use-is-large-text';

/** A card that is labelled as an estimate. It describes today, whichever period is selected. */
export function EstimateCard({
  children,
  ...headerProps
}: PropsWithChildren<{ title: string; iconStyle: IconStyle; isEmpty: boolean }>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const period = getPeriod('day', useToday());
  const badge = <Badge label={t('common.estimate')} tone="plus" />;
  return (
    <ShareableCard {...headerProps} period={period} badge={!isLargeText && badge}>
      {isLargeText && <Row>{badge}</Row>}
      {children}
    </ShareableCard>
  );
}
