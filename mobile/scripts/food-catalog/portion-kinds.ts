import type { Portion } from '../../src/domain/food-catalog-format';
import { roundTo } from '../../src/domain/rounding';
import type { Language } from '../../src/domain/settings';

type PortionSize = [factor: number, en: string, ja: string];

/** The sizes that the portion editor offers, as multiples of a food's `portionG`. */
// prettier-ignore
export const PORTION_KINDS = {
  riceBowl: [[2 / 3, 'Small bowl', '小盛り'], [1, 'Bowl', '茶碗1杯'], [4 / 3, 'Large bowl', '大盛り']],
  bowl: [[0.5, 'Half', '半分'], [1, '1 bowl', '1杯'], [2, '2 bowls', '2杯']],
  serving: [[0.5, 'Half', '半人前'], [1, '1 serving', '1人前'], [1.5, 'Large', '多め']],
  side: [[0.5, 'A little', '少し'], [1, 'Side dish', '小鉢1杯'], [2, 'Plateful', '1皿']],
  egg: [[1, '1 egg', '1個'], [2, '2 eggs', '2個'], [3, '3 eggs', '3個']],
  whole: [[0.5, 'Half', '半分'], [1, '1 whole', '1個'], [2, '2 whole', '2個']],
  long: [[0.5, 'Half', '半分'], [1, '1 whole', '1本'], [2, '2 whole', '2本']],
  piece: [[1, '1 piece', '1個'], [2, '2 pieces', '2個'], [3, '3 pieces', '3個']],
  stick: [[1, '1 piece', '1本'], [2, '2 pieces', '2本'], [3, '3 pieces', '3本']],
  flat: [[1, '1 piece', '1枚'], [2, '2 pieces', '2枚'], [3, '3 pieces', '3枚']],
  bite: [[0.2, '1 piece', '1個'], [0.6, '3 pieces', '3個'], [1, '5 pieces', '5個']],
  slice: [[1, '1 slice', '1枚'], [2, '2 slices', '2枚'], [3, '3 slices', '3枚']],
  breadSlice: [[0.5, 'Thin slice', '12枚切り'], [0.75, 'Medium slice', '8枚切り'], [1, 'Thick slice', '6枚切り']],
  cut: [[1, '1 slice', '1切れ'], [2, '2 slices', '2切れ'], [3, '3 slices', '3切れ']],
  sashimi: [[0.6, '3 slices', '3切れ'], [1, '5 slices', '5切れ'], [2, '10 slices', '10切れ']],
  fillet: [[0.5, 'Half', '半切れ'], [1, '1 fillet', '1切れ'], [2, '2 fillets', '2切れ']],
  fish: [[1, '1 fish', '1尾'], [2, '2 fish', '2尾'], [3, '3 fish', '3尾']],
  steak: [[0.5, 'Half', '半分'], [1, '1 piece', '1枚'], [2, '2 pieces', '2枚']],
  pack: [[0.5, 'Half', '半分'], [1, '1 pack', '1パック'], [2, '2 packs', '2パック']],
  bag: [[0.25, 'Quarter', '1/4袋'], [0.5, 'Half', '半袋'], [1, '1 bag', '1袋']],
  bar: [[0.25, 'Quarter', '1/4枚'], [0.5, 'Half', '半分'], [1, '1 bar', '1枚']],
  handful: [[0.5, 'A few', '少し'], [1, '1 handful', 'ひとつかみ'], [2, '2 handfuls', 'ふたつかみ']],
  spoon: [[1 / 3, '1 tsp', '小さじ1'], [1, '1 tbsp', '大さじ1'], [2, '2 tbsp', '大さじ2']],
  can: [[0.5, 'Half', '半分'], [1, '1 can', '1缶'], [2, '2 cans', '2缶']],
  bottle: [[0.5, 'Half', '半分'], [1, '1 bottle', '1本'], [2, '2 bottles', '2本']],
  glass: [[0.5, 'Half', '半分'], [1, '1 glass', '1杯'], [2, '2 glasses', '2杯']],
  cup: [[0.5, 'Half', '半分'], [1, '1 cup', '1杯'], [2, '2 cups', '2杯']],
  flask: [[0.5, 'Half', '半合'], [1, '1 flask', '1合'], [2, '2 flasks', '2合']],
  shot: [[1, 'Single', 'シングル'], [2, 'Double', 'ダブル']],
} satisfies Record<string, PortionSize[]>;

export type PortionKind = keyof typeof PORTION_KINDS;

export function listPortions(kind: PortionKind, portionG: number, language: Language): Portion[] {
  return PORTION_KINDS[kind].map(([factor, en, ja]) => ({
    label: { en, ja }[language],
    amountG: roundTo(portionG * factor, 0),
  }));
}
