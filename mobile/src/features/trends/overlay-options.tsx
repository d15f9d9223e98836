import Ban from 'lucide-react-native/icons/ban';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRow } from '../../components/date-time-rows';
import {
  MAX_AVERAGE_RANGE_YEARS,
  OVERLAY_KINDS,
  resolveAverageRange,
  type CardConfig,
  type OverlayKind,
} from '../../domain/card-configs';
import type { LocalDate } from '../../domain/local-date';
import { useHasPlus } from '../../hooks/use-account';
import { useToday } from '../../hooks/use-now';
import type { IconStyle } from '../../ui/icon';
import { Footnote, ListGroup } from '../../ui/list';
import { OptionList } from '../../ui/option-list';
import { LockedRow } from './locked-row';
import { useUpdateCardConfig } from './use-card-configs';

const OVERLAY_STYLES: Record<OverlayKind, IconStyle> = {
  none: { icon: Ban, color: 'textSecondary' },
  movingAverage: { icon: ChartSpline, color: 'primary' },
  rangeAverage: { icon: CalendarRange, color: 'primary' },
};

/** A start date after the end date, or the reverse, sets both to the selected date. */
function AverageRangeRows({ config }: { config: CardConfig }): ReactElement {
  const { t } = useTranslation();
  const updateConfig = useUpdateCardConfig(config.cardId);
  const { startDate, endDate } = resolveAverageRange(config, useToday());

  function selectStartDate(localDate: LocalDate): void {
    void updateConfig({ rangeStartDate: localDate, rangeEndDate: localDate > endDate ? localDate : endDate });
  }

  function selectEndDate(localDate: LocalDate): void {
    void updateConfig({
      rangeStartDate: localDate < startDate ? localDate : startDate,
      rangeEndDate: localDate,
    });
  }

  return (
    <>
      <ListGroup>
        <DateRow title={t('trends.overlay.rangeStart')} localDate={startDate} onChange={selectStartDate} />
        <DateRow title={t('trends.overlay.rangeEnd')} localDate={endDate} onChange={selectEndDate} />
      </ListGroup>
      <Footnote>{t('trends.overlay.rangeLimit', { years: MAX_AVERAGE_RANGE_YEARS })}</Footnote>
    </>
  );
}

export function OverlayOptions({
  config,
  onClose,
}: {
  config: CardConfig;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const updateConfig = useUpdateCardConfig(config.cardId);
  const options = OVERLAY_KINDS.map((value) => ({
    value,
    label: t(`trends.overlay.kinds.${value}`),
    iconStyle: OVERLAY_STYLES[value],
  }));

  if (!hasPlus) {
    return (
      <ListGroup>
        {options
          .filter(({ value }) => value !== 'none')
          .map(({ value, label, iconStyle }) => (
            <LockedRow key={value} title={label} iconStyle={iconStyle} onPress={onClose} />
          ))}
      </ListGroup>
    );
  }

  function selectOverlay(overlay: OverlayKind): void {
    // Overlays are drawn on the daily bars only, so selecting one resets `isCumulative`.
    void updateConfig({ overlay, isCumulative: config.isCumulative && overlay === 'none' });
  }

  return (
    <>
      <OptionList
        label={t('trends.overlay.title')}
        options={options}
        value={config.overlay}
        onChange={selectOverlay}
      />
      {config.overlay === 'rangeAverage' && <AverageRangeRows config={config} />}
    </>
  );
}
