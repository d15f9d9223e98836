import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  withinGoal: { label: '今日の残り', headline: '残り {{kcal}} kcal' },
  overGoal: { label: '目標より多め', headline: '目標＋{{kcal}} kcal' },
  estimatedExpenditure: '消費（推定）',
  updated: '{{time}} 更新',
  nothingLogged: 'まだ記録がありません',
  setUp: 'アプリを開いて開始',
};
