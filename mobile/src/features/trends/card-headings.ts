import type { TFunction } from 'i18next';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { METRIC_STYLES } from '../../components/icon-styles';
import { isPlusCard, type CardId } from '../../domain/card-configs';
import type { IconStyle } from '../../ui/icon';
import { ANALYSIS_CARDS } from './analysis/analysis-cards';

interface CardHeading {
  title: string;
  iconStyle: IconStyle;
}

export function getCardHeading(t: TFunction, cardId: CardId): CardHeading {
  if (isPlusCard(cardId))
    return { title: t(`analysis.titles.${cardId}`), iconStyle: ANALYSIS_CARDS[cardId].iconStyle };
  switch (cardId) {
    case 'dailyGuide':
      return { title: t('home.guide.title'), iconStyle: { icon: Hourglass, color: 'intake' } };
    case 'macronutrients':
      return { title: t('trends.macronutrients.title'), iconStyle: METRIC_STYLES.protein };
    default:
      return { title: t(`common.metrics.${cardId}`), iconStyle: METRIC_STYLES[cardId] };
  }
}
