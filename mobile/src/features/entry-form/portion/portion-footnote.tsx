import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FOOD_DATA_SOURCE_URLS, type FoodDataSource } from '../../../domain/food-data-sources';
import { useFormatters } from '../../../hooks/use-formatters';
import { useServices } from '../../../hooks/use-services';
import { TextButton } from '../../../ui/button';
import { Dot } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ValueText } from '../../../ui/value-text';

interface PortionFootnoteProps {
  saltG: number | null;
  dataSource: FoodDataSource | null;
  onEditValues: () => void;
}

/** The salt, beside the credit for the data or, for the user's own food, a way to edit its values. */
export function PortionFootnote({ saltG, dataSource, onEditValues }: PortionFootnoteProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { device } = useServices();
  return (
    <Row gap="sm" justify="space-between" canWrap>
      <Row accessible gap="xs">
        <Dot color="salt" />
        <Text variant="caption" color="textSecondary">
          {t('common.metrics.salt')}
        </Text>
        <ValueText
          variant="label"
          value={saltG === null ? t('common.noValue') : formatNumber(saltG, 1)}
          unit={t('common.units.g')}
        />
      </Row>
      {dataSource ? (
        <TextButton
          label={t(`food.portion.credits.${dataSource}`)}
          color="textSecondary"
          isInline
          onPress={() => device.openUrl(FOOD_DATA_SOURCE_URLS[dataSource])}
        />
      ) : (
        <TextButton label={t('food.portion.editValues')} isInline onPress={onEditValues} />
      )}
    </Row>
  );
}
