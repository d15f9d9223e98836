import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  sections: { day: '毎日の記録', display: '表示', data: 'データ', about: 'このアプリについて' },
  rows: {
    goals: 'プロフィールと目標',
    mealTimes: '食事時間とリマインダー',
    health: 'ヘルスケア連携',
    appearance: '外観',
    languageAndUnits: '言語と単位',
    backup: 'バックアップと復元',
    importExport: 'インポートとエクスポート',
    privacy: 'プライバシー',
    disclaimer: '医療に関するご注意',
    foodSources: '食品データの出典',
  },
  appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  languages: { system: '端末の設定に合わせる', en: 'English', ja: '日本語' },
  languageAndUnit: '{{language}}・{{unit}}',
  weightUnit: '体重',
  weightUnits: { kg: 'キログラム（kg）', lb: 'ポンド（lb）' },
  heightUnit: '身長',
  heightUnits: { cm: 'センチメートル（cm）', ftIn: 'フィート・インチ（ft/in）' },
  mealTimesNote: '目標までの残りカロリーを、これからの食事に朝食30%・昼食35%・夕食35%の比率で配分します。',
  goals: {
    calories: 'カロリー',
    body: 'からだ',
    macronutrients: 'PFCバランス',
    habits: '毎日の目安',
    profile: 'プロフィール',
    direction: '目的',
    directions: { lose: '減量', maintain: '維持', gain: '増量' },
    expenditureGoal: '1日の消費目標は{{kcal}} kcalになります。',
    surplusError: 'プラス幅は摂取目標より小さくしてください',
    percentTotalError: '合計が{{total}}%です。100%になるように調整してください',
    effectiveNote: '新しい目標は今日から適用されます。過去の日の目標は変わりません。',
    lowIntake: {
      title: '目標が少なめです',
      message:
        '1日{{kcal}} kcalを下回ると、必要な栄養をとりにくくなります。医師や管理栄養士への相談をおすすめします。',
    },
  },
  disclaimer: {
    device: {
      title: '医療機器ではありません',
      message: '本アプリは記録を助けるためのもので、病気の診断・治療・予防を目的としていません。',
    },
    estimates: {
      title: '数値は目安です',
      message:
        '栄養成分表示、ウェアラブル端末、計算式、AIにはいずれも誤差があります。1日の値よりも数週間の傾向を参考にしてください。',
    },
    professional: {
      title: '専門家にご相談ください',
      message:
        '食事や運動を変える前に、医師や管理栄養士にご相談ください。18歳未満の方、妊娠中・授乳中の方、持病のある方は特にご注意ください。',
    },
    wellbeing: {
      title: '記録がつらく感じたら',
      message: '食事や体型への不安が強くなるときは、記録をお休みして、医師や信頼できる人に相談してください。',
    },
  },
};
