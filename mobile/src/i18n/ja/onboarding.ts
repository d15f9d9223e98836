import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{step}} / {{total}}',
  welcome: {
    title: '摂取と消費の差が、\nひと目でわかる。',
    logging: { title: '食事の記録は数秒で', message: 'お気に入り・検索・写真から選ぶだけ' },
    health: { title: '消費カロリーは自動で', message: 'スマホのヘルスケアデータから取り込みます' },
    privacy: { title: 'アカウント登録は不要', message: '記録は暗号化してこの端末に保存します' },
    start: 'はじめる',
    restore: 'バックアップから復元',
    disclaimer: '本アプリは医療機器ではありません。食事内容を変える前に専門家にご相談ください。',
  },
  profile: {
    title: 'あなたについて',
    subtitle: '3つの項目から、あなたの目安を計算します。',
    reason: {
      heading: 'おたずねする理由',
      title: '消費の多くは基礎代謝です',
      message: '基礎代謝は性別・年齢・体格で変わります。その推定値をもとに1日の目標をご提案します。',
    },
    units: '単位',
    metric: 'kg・cm',
    imperial: 'lb・ft/in',
  },
  goal: {
    title: '1日の目標を決める',
    subtitle: 'あとから設定でいつでも変更できます。',
    paces: { gentle: 'ゆっくり', steady: 'ふつう', brisk: 'しっかり' },
    weeklyChange: '1週間で約{{amount}} {{unit}}',
    maintain: '今の体重をキープ',
    maintainHint: '消費と同じくらい食べる',
    expenditure: '1日の推定消費カロリーは{{kcal}} kcalです',
    waitingTitle: 'おすすめの目標を表示します',
    waitingMessage: '目標体重を入力すると、あなたに合った1日の目安がわかります。',
    restrictions: {
      minor:
        '成長期の方には、消費より少ない摂取量をおすすめしていません。減量については医師にご相談ください。',
      lowTargetBmi:
        '目標体重が身長に対する標準の範囲を下回るため、消費より少ない摂取量はおすすめしていません。',
    },
    belowMinimum: 'おすすめの下限を下回っています',
    atMinimum: '1日{{kcal}} kcal未満はおすすめしていないため、ペースを調整しています。',
  },
  mealTimes: {
    title: 'いつもの食事時間は？',
    subtitle: '残りのカロリーを食事ごとに配分します。',
    finish: '記録をはじめる',
  },
};
