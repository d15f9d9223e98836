import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  sizes: { day: '日次', week: '週次', month: '月次' },
  share: 'このレポートを共有',
  ofDays_one: '/ {{count}}日',
  ofDays_other: '/ {{count}}日',
  goalMet: '目標 {{value}}・達成',
  opening: {
    completed: {
      deficit: '消費カロリーが摂取カロリーを<amount>{{kcal}}\u00A0kcal</amount>上回りました{{ending}}',
      surplus: '摂取カロリーが消費カロリーを<amount>{{kcal}}\u00A0kcal</amount>上回りました{{ending}}',
      even: '摂取と消費がちょうど同じでした{{ending}}',
    },
    today: {
      deficit: '今日はここまで、消費が摂取を<amount>{{kcal}}\u00A0kcal</amount>上回っています。',
      surplus: '今日はここまで、摂取が消費を<amount>{{kcal}}\u00A0kcal</amount>上回っています。',
      even: '今日はここまで、摂取と消費がちょうど同じです。',
    },
    endings: {
      plain: '。',
      goalMet: '。目標達成です。',
      goalDays_one: '。記録した{{count}}\u2060日のうち{{met}}\u2060日で目標達成です。',
      goalDays_other: '。記録した{{count}}\u2060日のうち{{met}}\u2060日で目標達成です。',
    },
  },
  averages: { intake: '摂取（1日平均）', expenditure: '消費（1日平均）' },
  averageBasis_one: '摂取と消費は、食事を記録した{{count}}日分の値です。',
  averageBasis_other: '摂取と消費は、食事を記録した{{count}}日分の平均です。',
  weightChange: '体重の変化',
  ranking: {
    best: 'ベストな日',
    worst: '差が最大の日',
    closest: '目標に最も近い日',
    above: '目標との差 +{{kcal}}',
    below: '目標との差 −{{kcal}}',
    hint: 'この日をタイムラインで開きます',
  },
  meals: { title: '食事', separator: '、', none: '記録なし' },
  openTimeline: 'タイムラインで見る',
  totals: {
    title: '合計と目標',
    loggedDays: '記録した日',
    balanceGoal: '収支の目標を達成',
    intakeGoal: '摂取の目標を達成',
    average: '記録した日の収支は、1日平均{{kcal}} kcalです。',
    estimatedResting: '消費には、プロフィールから推定した安静時消費が含まれます。',
    withoutToday: '今日の分は、1日が終わってから集計します。',
  },
  nutrients: {
    title: '栄養素',
    share: '{{label}}・{{percent}}%',
    captions: {
      day: '目標との比較です。%はエネルギー比です。',
      today: '今日ここまでの量と目標です。%はエネルギー比です。',
      average: '1日平均と目標です。%はエネルギー比です。',
    },
  },
  body: {
    title: 'からだと生活習慣',
    averages: '歩数・睡眠・水分は1日平均です。',
  },
  fourWeeks: {
    lockTitle: '過去4週間と比べる',
    title: '過去4週間との比較',
    context: '4週間の平均との差',
    average: '4週間の平均',
    weeksBefore: '{{weeks}}週前',
    caption: '直前の4週間からこの期間への、1日平均の変化です。',
    sameWeekdaysCaption: '直前4週間の同じ曜日からこの期間への、1日平均の変化です。',
  },
  empty: {
    message: '食事を記録すると、収支や目標の達成状況、栄養素がここにまとまります。',
    excludedTitle: '集計から除外しています',
    excludedMessage: 'この期間の食事は、タイムラインで除外した日の記録です。',
  },
};
