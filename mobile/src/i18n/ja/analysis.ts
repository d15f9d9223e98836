import type { analysis as english } from '../en/analysis';

export const analysis: typeof english = {
  titles: {
    weightOutlook: '体重の見通し',
    expenditureEstimate: '記録からみた消費カロリー',
    periodComparison: '先週・先月との比較',
    weekdayComparison: '同じ曜日との比較',
    balanceAndWeight: '収支と体重',
    referenceValues: '基準値との比較',
  },
  lockHint: 'Plusのプランを表示します',
  kcalPerDay: 'kcal / 日',
  requirements: {
    title: 'もう少し記録が必要です',
    message: '直近{{days}}日間の食事と体重の記録から推定します。',
    loggedDayCount: '体重を測った期間の食事記録',
    weightCount: '体重の記録',
    addWeight: '体重を記録',
  },
  expenditure: {
    margin: '± {{kcal}} kcal / 日',
    interval: '推定の範囲（80%）',
    sources: { health: 'ヘルスケア（{{days}}日平均）{{kcal}}', profile: 'プロフィールからの推定 {{kcal}}' },
    differences: {
      health: {
        lower: 'ヘルスケアデータの値より約{{kcal}} kcal低めです。',
        higher: 'ヘルスケアデータの値より約{{kcal}} kcal高めです。',
        same: 'ヘルスケアデータの値とほぼ同じです。',
      },
      profile: {
        lower: 'プロフィールからの推定より約{{kcal}} kcal低めです。',
        higher: 'プロフィールからの推定より約{{kcal}} kcal高めです。',
        same: 'プロフィールからの推定とほぼ同じです。',
      },
    },
    basis:
      '直近{{window}}日間の食事{{days}}日分と体重{{weights}}回分の記録から計算しました。食事の記録もれがあると低めに出ます。',
    implausible:
      '体重の変化に対して、記録された食事が少なすぎるため推定できません。食べたものをすべて記録するか、記録が途中の日をタイムラインで除外してください。',
    incomplete_one: '記録が途中とみられる{{count}}日分は除いています。',
    incomplete_other: '記録が途中とみられる{{count}}日分は除いています。',
  },
  outlook: {
    monthParts: { early: '{{month}}上旬', middle: '{{month}}中旬', late: '{{month}}下旬' },
    atTarget: 'ごろに {{weight}}',
    atCurrentPace: '今のペースなら',
    window: '予測の範囲：{{first}}〜{{last}}',
    openWindow: '早くて{{first}}。大きく遅れることもあります。',
    inWeeks: '{{unit}}（{{weeks}}週間後）',
    statuses: {
      reached: '日々の変動をならした体重が、目標の{{weight}}に達しています。',
      distant: '目標の{{weight}}に向かっていますが、今のペースでは2年以内には届かない見込みです。',
      steady: '体重は横ばいで、今のところ目標の{{weight}}には近づいていません。',
      diverging: '今のペースでは、目標の{{weight}}から離れていく見込みです。',
    },
    projection: '見通し',
    interval: '予測の範囲 {{lower}}〜{{upper}}',
    stale: '最後の体重記録から2週間以上たっています。体重を記録すると見通しを表示します。',
    chartSummary: '体重の見通し：現在{{current}}、{{date}}には約{{projected}}の見込みです。',
  },
  comparison: {
    titles: {
      week: { current: '今週と先週', past: '前の週との比較' },
      month: { current: '今月と先月', past: '前の月との比較' },
    },
    context: '{{previous}}との差',
    transition: '{{from}} → {{to}}',
    caption: '同じ日数の1日平均を比べています（{{previous}} → {{current}}）。',
    loggedDaysOnly: 'カロリーは、食事を記録した日だけで計算しています。',
    chartSummary: '1日の収支のグラフ。比較対象：{{baseline}}。',
    notStarted: '初日の記録がそろう明日から比較できます。',
    empty: '比較には、両方の期間の食事記録が必要です。',
  },
  weekday: {
    unit: 'kcal / 日（いつもとの差）',
    baseline: '過去4週の同じ曜日',
    empty: 'まだ比較できません。この期間と、過去4週の同じ曜日に食事の記録が必要です。',
  },
  balanceAndWeight: {
    week: '週の初日',
    averageWeight: '平均体重の増減',
    loggedDays_one: '{{count}}日分',
    loggedDays_other: '{{count}}日分',
    verdicts: {
      matching: '体重の変化は、ほぼ収支どおりです。',
      higher: '体重は、収支からの計算より高めです。',
      lower: '体重は、収支からの計算より低めです。',
    },
    explanation:
      '{{date}}の週からの収支は1日平均{{kcal}}\u00A0kcalで、週に{{expected}}に相当します。実際の体重の傾向は週に{{measured}}です。',
    causes: {
      higher: '食事の記録もれ、消費カロリーの過大評価、体内の水分などが考えられます。',
      lower: '食事量の見積もりすぎ、記録されていない活動、体内の水分などが考えられます。',
    },
    footnote: '収支は記録した日の合計、体重は週平均の前週との差です。',
    empty: '食事と体重を記録すると、週ごとに比べられます。',
  },
  reference: {
    pace: '体重の変化ペース',
    paceUnit: '% / 週',
    paceLimit: '±{{percent}}%以内',
    paceDetail: '週に{{change}}（{{days}}日間の傾向）',
    paceMissing: '1週間以上にわたる3回以上の体重記録が必要です。',
    percentRange: 'エネルギー比 {{min}}〜{{max}}%',
    saltLimit: '1日 {{grams}} g未満',
    verdicts: { below: '少なめ', within: '範囲内', above: '多め', fast: '速め' },
    noVerdict: '栄養素の記録が摂取カロリーの{{percent}}%に満たない項目は判定しません。',
    empty: '食事の栄養素を記録すると、基準値と比べられます。',
    source: '出典：厚生労働省「日本人の食事摂取基準」の成人の目標量。体重の変化ペースは一般的な目安です。',
  },
};
