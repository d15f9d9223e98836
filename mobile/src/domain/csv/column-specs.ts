import { convertToKg } from '../units';

/** The factor that converts each unit to the one in which the app stores the value. */
type UnitFactors = ReadonlyMap<string, number>;

interface ColumnSpec {
  /** If a file has several of these columns, the earliest name wins. */
  names: string[];
  /** The units that may follow the name in a heading, or the number in a cell. */
  units?: UnitFactors;
}

function buildUnitFactors(factors: Record<string, number>): UnitFactors {
  return new Map(Object.entries(factors));
}

const KG_PER_LB = convertToKg(1, 'lb');
const ENERGY_UNITS = buildUnitFactors({ kcal: 1, cal: 1, cals: 1, kj: 1 / 4.184 });
const GRAM_UNITS = buildUnitFactors({ g: 1, gram: 1, grams: 1, mg: 0.001 });
const BODY_MASS_UNITS = buildUnitFactors({ kg: 1, kgs: 1, lb: KG_PER_LB, lbs: KG_PER_LB, pounds: KG_PER_LB });
const DURATION_UNITS = buildUnitFactors({
  min: 1,
  mins: 1,
  minute: 1,
  minutes: 1,
  分: 1,
  h: 60,
  hour: 60,
  hours: 60,
  時間: 60,
});

const SPECS = {
  date: {
    names: [
      'date',
      'day',
      'date time',
      'measurement date',
      'timestamp',
      '日付',
      '日時',
      '年月日',
      '測定日',
      '測定日時',
      '記録日',
    ],
  },
  time: { names: ['time', 'measurement time', 'start time', '時刻', '測定時刻', '時間'] },
  timeZone: { names: ['time zone', 'utc offset', 'タイムゾーン'] },
  category: {
    names: [
      'meal type',
      'slot',
      'meal',
      'metric',
      'group',
      'type',
      '食事区分',
      '区分',
      'タイミング',
      '食事',
      '種類',
    ],
  },
  name: {
    names: [
      'food name',
      'food',
      'name',
      'item',
      'dish',
      'description',
      '食品名',
      '料理名',
      '品名',
      'メニュー',
      '名前',
      '食事内容',
      '内容',
    ],
  },
  exerciseName: { names: ['exercise', 'exercise name', 'activity', 'workout', '運動', '運動名', '種目'] },
  kcal: {
    names: ['calories', 'calorie', 'energy', 'kcal', 'カロリー', 'エネルギー', '熱量'],
    units: ENERGY_UNITS,
  },
  intakeKcal: {
    names: [
      'calories eaten',
      'calories consumed',
      'food calories',
      'intake',
      '摂取カロリー',
      '摂取エネルギー',
    ],
    units: ENERGY_UNITS,
  },
  exerciseKcal: {
    names: ['exercise calories', 'calories burned', '消費カロリー', '消費エネルギー'],
    units: ENERGY_UNITS,
  },
  protein: { names: ['protein', 'p', 'たんぱく質', 'タンパク質', '蛋白質'], units: GRAM_UNITS },
  fat: { names: ['fat', 'total fat', 'f', '脂質'], units: GRAM_UNITS },
  carb: {
    names: ['carbs', 'carb', 'carbohydrates', 'carbohydrate', 'total carbs', 'c', '炭水化物'],
    units: GRAM_UNITS,
  },
  salt: { names: ['salt', 'salt equivalent', '食塩相当量', '塩分', '食塩'], units: GRAM_UNITS },
  sodium: { names: ['sodium', 'ナトリウム'], units: buildUnitFactors({ mg: 1, g: 1000 }) },
  quantity: { names: ['amount', 'quantity', '量', '分量'], units: GRAM_UNITS },
  quantityUnit: { names: ['unit', 'units', '単位'] },
  duration: {
    names: ['exercise minutes', 'duration', 'minutes', 'min', 'time (min)', '運動時間', '時間 (分)', '分'],
    units: DURATION_UNITS,
  },
  weight: { names: ['body weight', 'scale weight', 'weight', '体重'], units: BODY_MASS_UNITS },
  bodyFat: {
    names: ['body fat', 'fat percent', '体脂肪率', '体脂肪'],
    units: buildUnitFactors({ '%': 1, percent: 1, percentage: 1 }),
  },
  fatMass: { names: ['fat mass', '体脂肪量'], units: BODY_MASS_UNITS },
  aiComment: { names: ['ai comment', 'AIへのコメント'] },
  isUntracked: { names: ['not recorded by phone or watch', '端末で未計測'] },
  isDeleted: { names: ['deleted', '削除済み'] },
} satisfies Record<string, ColumnSpec>;

export type ImportField = keyof typeof SPECS;

export const IMPORT_FIELDS = Object.keys(SPECS) as ImportField[];

/** The headings that the importer understands. Letter case, width, spaces and punctuation are ignored. */
export const COLUMN_SPECS: Record<ImportField, ColumnSpec> = SPECS;
