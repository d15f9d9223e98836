import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { FOOD_DATA_SOURCE_URLS } from '../../domain/food-data-sources';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/list';
import { StateCard } from '../../ui/state-card';

const SOURCES = [
  { source: 'mext', icon: BookOpen, color: 'intake' },
  { source: 'usda', icon: Wheat, color: 'carb' },
  { source: 'openFoodFacts', icon: ScanBarcode, color: 'water' },
] as const;

export function FoodSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <StackScreen title={t('settings.rows.foodSources')}>
      <Footnote>{t('food.sources.intro')}</Footnote>
      {SOURCES.map(({ source, ...iconStyle }) => (
        <StateCard
          key={source}
          {...iconStyle}
          title={t(`food.sources.${source}.title`)}
          message={t(`food.sources.${source}.message`)}
        >
          <Button
            icon={ExternalLink}
            label={t('food.sources.openWebsite')}
            tone="neutral"
            isCompact
            onPress={() => device.openUrl(FOOD_DATA_SOURCE_URLS[source])}
          />
        </StateCard>
      ))}
      <Footnote>{t('food.sources.portionsNote')}</Footnote>
    </StackScreen>
  );
}
