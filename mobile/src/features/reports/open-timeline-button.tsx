import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSharedImage } from '../../components/sharing/shared-image-context';
import type { LocalDate } from '../../domain/local-date';
import { useOpenTimeline } from '../../hooks/use-open-timeline';
import { Button } from '../../ui/button';

export function OpenTimelineButton({ localDate }: { localDate: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const openTimeline = useOpenTimeline();
  const isSharedImage = useIsSharedImage();
  if (isSharedImage) return null;
  return (
    <Button
      label={t('reports.openTimeline')}
      tone="neutral"
      isCompact
      onPress={() => openTimeline(localDate)}
    />
  );
}
