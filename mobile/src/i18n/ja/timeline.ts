import type { timeline as english } from '../en/timeline';

export const timeline: typeof english = {
  openCalendar: '日付を選択',
  previousWeek: '前の週',
  nextWeek: '次の週',
  previousMonth: '前の月',
  nextMonth: '次の月',
  loggedDay: '{{date}}、収支{{kcal}} kcal',
  sources: {
    manual: '手入力',
    saved: 'マイメニュー',
    ai: 'AI推定',
    catalog: '検索',
    barcode: 'バーコード',
    import: 'インポート',
    health: 'ヘルスケア',
  },
  exerciseTitle: '{{name}} {{minutes}}分',
  inHealthTotal: '計測分に含む',
  bodyFat: '体脂肪率 {{percent}}%',
  editHint: '記録を編集します',
  logMealAgain: 'この{{slot}}を今日の記録にコピー',
  empty: {
    title: '記録はありません',
    today: '食事・運動・体重が時間順に並びます。',
    past: '食事を記録するまで、この日は平均に含まれません。',
    action: '食事を記録',
  },
  exclude: 'この日を平均に含めない',
  excludeHint: '記録しきれなかった日に使います',
};
