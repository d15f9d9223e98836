import type { Language } from '../src/domain/settings';

interface NativeTexts {
  healthReadPurpose: string;
  healthWritePurpose: string;
  rationaleTitle: string;
  rationaleParagraphs: string[];
  widgetName: string;
  widgetDescription: string;
}

/** Text that the system shows without running the app's JavaScript, so the catalogs cannot supply it. */
export const NATIVE_TEXTS: Record<Language, NativeTexts> = {
  en: {
    healthReadPurpose:
      'Your active and resting energy, weight and body fat are used to work out your calorie balance. Steps, sleep and water appear beside it if you allow them.',
    healthWritePurpose: 'Calorie Balance only reads your health data. It never adds or changes anything.',
    rationaleTitle: 'Privacy policy for health data',
    rationaleParagraphs: [
      'Calorie Balance reads active energy, resting energy, weight and body fat from Health Connect to work out your calorie balance. It reads steps, sleep and water only if you turn them on. It never writes to Health Connect.',
      'What it reads is stored on this phone in an encrypted database, and in any backup or export file that you create. The numbers on the home screen widget are kept outside that database.',
      'If you agree to use the AI features, daily totals are sent through our server to the AI providers named on the consent screen, to answer your request. You can see exactly what is sent, and withdraw your consent in Settings.',
      'Your health data is never sold, used for advertising or included in crash reports.',
      'You can withdraw access in Health Connect at any time. “Delete all data” in the app removes everything it has stored on this phone.',
    ],
    widgetName: 'Today’s balance',
    widgetDescription: 'Your calorie balance and what’s left to eat today.',
  },
  ja: {
    healthReadPurpose:
      'カロリー収支の計算に、アクティブエネルギー、安静時消費エネルギー、体重、体脂肪率を使用します。許可すると、歩数・睡眠・水分もあわせて表示します。',
    healthWritePurpose: 'このアプリはヘルスケアのデータを読み取るだけで、追加や変更は行いません。',
    rationaleTitle: '健康データに関するプライバシーポリシー',
    rationaleParagraphs: [
      'このアプリは、カロリー収支を計算するために、ヘルスコネクトから活動時と安静時の消費カロリー、体重、体脂肪率を読み取ります。歩数・睡眠・水分は、オンにした場合のみ読み取ります。ヘルスコネクトへの書き込みは行いません。',
      '読み取ったデータは、この端末の暗号化されたデータベースと、ご自身で作成したバックアップや書き出しファイルに保存されます。ホーム画面のウィジェットに表示する数値は、データベースの外に保存されます。',
      'AI機能の利用に同意した場合は、回答の作成のため、1日ごとの合計値を本アプリのサーバー経由で、同意画面に記載のAI提供元に送信します。送信内容は確認でき、同意は設定からいつでも取り消せます。',
      '健康データを販売したり、広告に利用したり、クラッシュレポートに含めたりすることはありません。',
      'アクセスの許可は、ヘルスコネクトでいつでも取り消せます。アプリの「すべてのデータを削除」で、この端末に保存したデータをすべて消去できます。',
    ],
    widgetName: '今日の収支',
    widgetDescription: '今日のカロリー収支と、残りのカロリーを表示します。',
  },
};
