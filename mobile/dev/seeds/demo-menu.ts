import type { Exercise, Food } from '../../src/domain/entries';
import type { Language } from '../../src/domain/settings';

type FoodRow = [
  en: string,
  ja: string,
  kcal: number,
  proteinG: number,
  fatG: number,
  carbG: number,
  saltG: number,
];

/** Invented but plausible servings. They are demo data, not a nutrition reference. */
const FOOD_ROWS = {
  nattoRice: ['Natto rice and miso soup', '納豆ごはんと味噌汁', 385, 15, 7, 65, 2.1],
  toast: ['Toast and fried egg', 'トーストと目玉焼き', 350, 14, 16, 37, 1.5],
  granola: ['Granola with yogurt', 'グラノーラとヨーグルト', 340, 11, 12, 47, 0.4],
  latte: ['Café latte', 'カフェラテ', 95, 5, 5, 8, 0.2],
  riceBowl: ['Rice bowl', '親子丼', 650, 32, 24, 76, 1.8],
  soba: ['Soba with tempura', '天ぷらそば', 560, 22, 15, 84, 3.9],
  bento: ['Ginger pork bento', '生姜焼き弁当', 720, 28, 25, 96, 3.1],
  sandwich: ['Chicken sandwich and salad', 'チキンサンドとサラダ', 540, 29, 20, 61, 2.4],
  salmon: ['Grilled salmon set', '焼き鮭定食', 560, 34, 16, 68, 2.6],
  hotPot: ['Chicken and tofu hot pot', '鶏と豆腐の鍋', 430, 38, 19, 24, 2.8],
  curry: ['Vegetable curry', '野菜カレー', 680, 16, 19, 111, 3],
  pasta: ['Tomato pasta', 'トマトパスタ', 610, 20, 16, 96, 2.5],
  pizza: ['Pizza margherita', 'マルゲリータピザ', 890, 36, 32, 114, 4.2],
  yakiniku: ['Yakiniku dinner', '焼肉', 1120, 52, 66, 79, 4.4],
  ramen: ['Ramen and gyoza', 'ラーメンと餃子', 960, 35, 36, 124, 6.8],
  salad: ['Side salad', 'グリーンサラダ', 85, 2, 6, 6, 0.5],
  misoSoup: ['Miso soup', '味噌汁', 45, 3, 2, 4, 1.3],
  beer: ['Beer', 'ビール', 195, 2, 0, 16, 0],
  banana: ['Banana', 'バナナ', 93, 1, 0, 22, 0],
  almonds: ['Almonds', 'アーモンド', 152, 5, 13, 5, 0],
  dorayaki: ['Dorayaki', 'どら焼き', 230, 5, 3, 46, 0.3],
} satisfies Record<string, FoodRow>;

export type DemoFoodId = keyof typeof FOOD_ROWS;

const EXERCISES = {
  cycling: { en: 'Cycling', ja: 'サイクリング', durationMinutes: 25, kcal: 165 },
  jogging: { en: 'Jogging', ja: 'ジョギング', durationMinutes: 30, kcal: 240 },
  strength: { en: 'Strength training', ja: '筋トレ', durationMinutes: 40, kcal: 150 },
};

export type DemoExerciseId = keyof typeof EXERCISES;

export function getDemoFood(foodId: DemoFoodId, language: Language): Food {
  const [en, ja, kcal, proteinG, fatG, carbG, saltG] = FOOD_ROWS[foodId];
  return { name: { en, ja }[language], amountG: null, kcal, proteinG, fatG, carbG, saltG };
}

export function getDemoExercise(exerciseId: DemoExerciseId, language: Language): Exercise {
  const { durationMinutes, kcal, [language]: name } = EXERCISES[exerciseId];
  return { name, durationMinutes, kcal };
}
