import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSharedImage } from '../../components/sharing/shared-image-context';
import type { LocalDate } from '../../domain/local-date';
import { Button } from '../../ui/button';
import { useOpenTimeline } from './use-open-timeline';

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
