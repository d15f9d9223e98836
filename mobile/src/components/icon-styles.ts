import Activity from 'lucide-react-native/icons/activity';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Cookie from 'lucide-react-native/icons/cookie';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Soup from 'lucide-react-native/icons/soup';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { MealSlot } from '../domain/meal-slots';
import type { Metric } from '../domain/metrics';
import type { IconStyle } from '../ui/icon';

/** Each metric has the same icon and color everywhere. */
export const METRIC_STYLES: Record<Metric, IconStyle> = {
  balance: { icon: Scale, color: 'expenditure' },
  intake: { icon: Utensils, color: 'intake' },
  expenditure: { icon: Flame, color: 'expenditure' },
  restingEnergy: { icon: Flame, color: 'expenditure' },
  activeEnergy: { icon: Activity, color: 'activeEnergy' },
  protein: { icon: ChartPie, color: 'protein' },
  fat: { icon: ChartPie, color: 'fat' },
  carb: { icon: ChartPie, color: 'carb' },
  salt: { icon: Soup, color: 'salt' },
  weight: { icon: Weight, color: 'weight' },
  bodyFat: { icon: Percent, color: 'bodyFat' },
  steps: { icon: Footprints, color: 'steps' },
  sleep: { icon: Moon, color: 'sleep' },
  water: { icon: Droplet, color: 'water' },
};

export const SLOT_STYLES: Record<MealSlot, IconStyle> = {
  breakfast: { icon: Sunrise, color: 'intake' },
  lunch: { icon: Sun, color: 'intake' },
  dinner: { icon: Utensils, color: 'intake' },
  snack: { icon: Cookie, color: 'intake' },
};

export const EXERCISE_STYLE: IconStyle = { icon: Activity, color: 'expenditure' };
