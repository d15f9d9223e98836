import Share from 'lucide-react-native/icons/share';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../domain/period';
import { CardHeaderButton } from './card-header-button';
import { ShareImageSheet } from './share-image-sheet';

interface ShareButtonProps extends PropsWithChildren {
  cardTitle: string;
  period: Period;
}

/** A button for a card's header. `children` are the content of the image. */
export function ShareButton({ cardTitle, period, children }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CardHeaderButton
        icon={Share}
        label={t('trends.share.card', { title: cardTitle })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShareImageSheet period={period} onClose={() => setIsSheetOpen(false)}>
          {children}
        </ShareImageSheet>
      )}
    </>
  );
}
