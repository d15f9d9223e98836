type Nutrients = [kcal: number, proteinG: number, fatG: number, carbG: number, saltG: number];

/** Rough values for development. The first match wins, so specific dishes precede general ones. */
export const DISHES: { pattern: RegExp; nutrients: Nutrients }[] = [
  { pattern: /ramen|ラーメン|らーめん/i, nutrients: [520, 22, 15, 74, 6.2] },
  { pattern: /curry|カレー/i, nutrients: [760, 20, 25, 114, 3.4] },
  { pattern: /gyudon|beef bowl|牛丼/i, nutrients: [680, 21, 23, 97, 2.7] },
  { pattern: /sushi|寿司|すし/i, nutrients: [560, 30, 9, 90, 3.6] },
  { pattern: /udon|soba|うどん|そば/i, nutrients: [360, 11, 2, 74, 5] },
  { pattern: /onigiri|rice ball|おにぎり/i, nutrients: [185, 5, 1.5, 38, 1.1] },
  { pattern: /pasta|spaghetti|パスタ/i, nutrients: [650, 23, 22, 90, 3.2] },
  { pattern: /pizza|ピザ/i, nutrients: [720, 30, 28, 87, 3.5] },
  { pattern: /burger|バーガー/i, nutrients: [520, 26, 27, 43, 2.5] },
  { pattern: /sandwich|toast|サンド|トースト/i, nutrients: [330, 13, 15, 36, 1.7] },
  { pattern: /salad|サラダ/i, nutrients: [180, 9, 12, 9, 1.2] },
  { pattern: /chicken|karaage|唐揚|チキン|鶏/i, nutrients: [430, 32, 26, 17, 2.3] },
  { pattern: /banana|apple|バナナ|りんご/i, nutrients: [95, 1, 0.2, 23, 0] },
  { pattern: /latte|milk|ラテ|牛乳/i, nutrients: [130, 7, 7, 10, 0.2] },
  { pattern: /rice|ご飯|ごはん/i, nutrients: [235, 3.8, 0.5, 55, 0] },
];

/** Stands for any photo and any unknown description. */
export const DEFAULT_DISH = {
  name: { en: 'Grilled salmon set meal', ja: '焼き鮭定食' },
  nutrients: [590, 33, 16, 78, 3.8] satisfies Nutrients,
};

export const PORTION_FACTORS = [
  { pattern: /double|two |2倍|[2二]人前/i, factor: 2 },
  { pattern: /half|半分|ハーフ/i, factor: 0.5 },
  { pattern: /large|big|大盛|特盛|大き/i, factor: 1.3 },
  { pattern: /small|\bless\b|小盛|少な|小さ/i, factor: 0.75 },
  { pattern: /\bno |without|抜き|なし|残し/i, factor: 0.85 },
  { pattern: /extra|\badd|\bwith |追加|付き|トッピング/i, factor: 1.15 },
];

export const ACTIVITIES = [
  { pattern: /run|ランニング|走/i, met: 9 },
  { pattern: /jog|tennis|soccer|ジョギング|テニス|サッカー/i, met: 7 },
  { pattern: /swim|cycl|bike|水泳|自転車|サイクリング/i, met: 6.5 },
  { pattern: /weight|strength|gym|筋トレ|ジム/i, met: 5 },
  { pattern: /walk|ウォーキング|散歩|歩/i, met: 3.5 },
  { pattern: /yoga|stretch|ヨガ|ストレッチ/i, met: 2.5 },
];

export const FAKE_SOURCES = [
  { title: 'Nutrition facts (example.com)', url: 'https://example.com/nutrition-facts' },
  { title: 'Portion guide (example.org)', url: 'https://example.org/portion-guide' },
];
