import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Period } from '../../domain/period';
import { Card, CardHeader } from '../../ui/card';
import type { IconStyle } from '../../ui/icon';
import { ShareButton } from './share-button';

interface ShareableCardProps extends PropsWithChildren {
  title: string;
  iconStyle?: IconStyle;
  /** Shown after the title, in the shared image too. */
  badge?: ReactNode;
  period: Period;
  /** True if the card only explains why it has no result, which hides the Share button. */
  isEmpty?: boolean;
}

/** A card with a Share button in its header. */
export function ShareableCard({
  title,
  iconStyle,
  badge,
  period,
  isEmpty,
  children,
}: ShareableCardProps): ReactElement {
  function renderCard(button?: ReactNode): ReactElement {
    const trailing = (
      <>
        {badge}
        {button}
      </>
    );
    return (
      <Card>
        <CardHeader title={title} iconStyle={iconStyle} trailing={trailing} />
        {children}
      </Card>
    );
  }

  if (isEmpty) return renderCard();
  return renderCard(
    <ShareButton cardTitle={title} period={period}>
      {renderCard()}
    </ShareButton>,
  );
}
