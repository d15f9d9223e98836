import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/bottom-sheet';
import { ShareImageSheet } from '../../components/sharing/share-image-sheet';
import type { CardConfig, PlusCardId } from '../../domain/card-configs';
import type { Period } from '../../domain/period';
import { useHasPlus } from '../../hooks/use-account';
import { Button } from '../../ui/button';
import { Footnote, ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { ANALYSIS_CARDS } from './analysis/analysis-cards';
import { getCardHeading } from './card-headings';
import { LockedRow } from './locked-row';
import { OverlayOptions } from './overlay-options';

interface CardMenuProps {
  config: CardConfig;
  period: Period;
  comparisonIds?: PlusCardId[];
  /** The card as it appears in a shared image. */
  imageContent: ReactNode;
  onClose: () => void;
}

export function CardMenu({
  config,
  period,
  comparisonIds = [],
  imageContent,
  onClose,
}: CardMenuProps): ReactElement {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const [page, setPage] = useState<'options' | 'share' | PlusCardId>('options');

  if (page === 'share') {
    return (
      <ShareImageSheet period={period} onClose={onClose}>
        {imageContent}
      </ShareImageSheet>
    );
  }

  const doneButton = <Button label={t('common.done')} tone="secondary" isCompact onPress={onClose} />;
  if (page !== 'options') {
    const { Component } = ANALYSIS_CARDS[page];
    return (
      <BottomSheet key={page} title={t('trends.menu.comparisons')} footer={doneButton} onClose={onClose}>
        <Component period={period} />
      </BottomSheet>
    );
  }

  function renderComparisonRow(cardId: PlusCardId): ReactElement {
    const heading = getCardHeading(t, cardId);
    if (!hasPlus) return <LockedRow key={cardId} {...heading} onPress={onClose} />;
    return <ListRow key={cardId} {...heading} hasChevron onPress={() => setPage(cardId)} />;
  }

  return (
    <BottomSheet title={getCardHeading(t, config.cardId).title} footer={doneButton} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={t('trends.share.title')}
          iconStyle={{ icon: Share, color: 'primary' }}
          hasChevron
          onPress={() => setPage('share')}
        />
      </ListGroup>
      <SectionHeader title={t('trends.overlay.title')} />
      <OverlayOptions config={config} onClose={onClose} />
      {period.size === 'day' && <Footnote>{t('trends.overlay.notInDayView')}</Footnote>}
      {comparisonIds.length > 0 && (
        <>
          <SectionHeader title={t('trends.menu.comparisons')} />
          <ListGroup>{comparisonIds.map(renderComparisonRow)}</ListGroup>
        </>
      )}
    </BottomSheet>
  );
}
