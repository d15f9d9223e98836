import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button, TextButton } from '../../ui/button';
import { Card, CardHeader } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface AiPendingCardProps extends PropsWithChildren {
  title: string;
  onCancel: () => void;
}

const TEXT_SKELETON = (
  <>
    <Skeleton height={14} />
    <Skeleton height={14} />
    <Skeleton height={14} width="60%" />
  </>
);

/** `children` are skeletons in the shape of the result. The default is a paragraph. */
export function AiPendingCard({
  title,
  onCancel,
  children = TEXT_SKELETON,
}: AiPendingCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card>
      <CardHeader
        title={title}
        iconStyle={{ icon: Sparkles, color: 'primary' }}
        trailing={!isLargeText && <TextButton label={t('common.cancel')} onPress={onCancel} isInline />}
      />
      {children}
      {isLargeText && <Button label={t('common.cancel')} tone="secondary" isCompact onPress={onCancel} />}
    </Card>
  );
}
