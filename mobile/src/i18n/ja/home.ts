import type { home as english } from '../en/home';

export const home: typeof english = {
  openAsk: 'AIに相談',
  balance: 'カロリー収支',
  kcalSoFar: 'kcal（現時点）',
  balanceSummary: '現時点の収支は{{balance}} kcal。摂取{{intake}}、消費{{expenditure}}。',
  balanceHint: '収支の内訳を表示します',
  intakeGoal: '目標 {{kcal}}',
  expenditureParts: {
    health: '安静時 {{resting}}・活動\u00A0{{active}}',
    basalEstimate: '安静時（推定）{{resting}}・活動\u00A0{{active}}',
    dailyLifeEstimate: '安静時と生活活動（推定）{{resting}}・活動\u00A0{{active}}',
  },
  nutrientGoal: '/\u00A0{{grams}}\u00A0g',
  coverage: '{{total}}件中{{covered}}件から集計',
  firstRun: {
    message: '食べた分から消費を引くだけ。\nまずは1食から始めましょう。',
    action: '最初の食事を記録',
  },
  guide: {
    title: '今日の残り',
    overGoal: '今日の目標より多め',
    nextMeal: '次の食事 {{time}}',
    overdueMeal: '未記録（{{time}}の予定）',
    restOfDay: 'このあと',
    snackAvailable: '間食に使える分',
    nothingLeft: '明日はまた新しい1日です',
    activity: '運動',
    walking: '早歩きで約{{minutes}}分',
    activityDone: '今日の消費目標に届く見込みです',
  },
  weight: { none: '記録なし', add: '体重を記録', targetReached: '目標達成' },
  explanation: {
    title: '収支の内訳',
    meals_one: '記録した食事{{count}}件の合計',
    meals_other: '記録した食事{{count}}件の合計',
    noMeals: '食事の記録なし',
    restingAndDailyLife: '安静時と生活活動',
    restingSources: {
      health: 'ヘルスケアデータの値',
      basalEstimate: 'プロフィールと体重から推定',
      dailyLifeEstimate: '基礎代謝の1.4倍として推定',
    },
    activeSources: {
      none: '活動の記録なし',
      exercise: '記録した運動の合計',
      health: 'ヘルスケアデータの値',
      healthAndExercise: 'ヘルスケア {{health}}＋未計測の運動 {{exercise}}',
    },
    exerciseInHealthTotal:
      '記録した運動のうち{{kcal}} kcalはヘルスケアデータに含まれるため、二重には数えません。',
    partialDay: '今日の値は現在時刻までの分です。安静時の消費は0時まで増えていきます。',
  },
};
