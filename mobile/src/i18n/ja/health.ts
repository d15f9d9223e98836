import type { health as english } from '../en/health';

export const health: typeof english = {
  stores: { healthKit: 'ヘルスケア', healthConnect: 'ヘルスコネクト' },
  deniedOrEmpty: '未許可かデータなし',
  notAvailable: '利用できません',
  connect: '連携する',
  requestFailed: '{{store}}を開けませんでした。もう一度お試しください。',
  metrics: {
    activeEnergy: '活動エネルギー',
    restingEnergy: '安静時エネルギー',
    weight: '体重',
    bodyFat: '体脂肪率',
    steps: '歩数',
    sleep: '睡眠',
    water: '水分',
  },
  sections: { core: '収支の計算に使うデータ', optional: 'あわせて表示' },
  readOnlyNote: '{{store}}のデータは読み取るだけで、追加や変更は行いません。',
  onboarding: {
    title: '消費を自動で記録',
    subtitle: '{{store}}のデータを取り込みます。',
    energy: { title: '消費カロリー', message: '活動時と安静時のエネルギー' },
    body: { title: '体重と体脂肪率', message: '体重計やほかのアプリの記録' },
    skip: 'あとで',
  },
  home: {
    syncLabel: '{{metric}}の同期',
    lastSync: '{{metric}}の最終同期：{{time}}',
    noData: { steps: 'データなし', sleep: 'データなし', water: 'データなし' },
    source: '{{store}}',
    stepGoal: '/\u00A0{{steps}}',
    trendsHint: 'トレンドを開きます',
  },
  syncing: '同期中…',
  lastSync: '最終同期：{{time}}',
  metricStates: { synced: '同期済み', noRecentData: '最近のデータなし', failed: '読み取りに失敗' },
  connections: {
    pending: { title: '{{store}}から読み取り中', message: '初回の同期には少し時間がかかります。' },
    connected: {
      title: '{{store}}と連携中',
      message: 'アプリを開くたびに同期します。',
      action: '今すぐ同期',
    },
    notConnected: {
      title: '未連携',
      message:
        '消費カロリーは推定値です。{{store}}と連携すると、スマートフォンやウォッチの計測値を使えます。',
      action: '連携する',
    },
    noData: {
      title: '{{store}}のデータがありません',
      message: 'アクセスがオフか、データがまだありません。iPhoneの仕様により、アプリからは区別できません。',
      action: 'アクセス許可を確認',
    },
    failed: {
      title: '一部のデータを読み取れません',
      message: '前回同期した値を表示しています。',
      action: 'もう一度試す',
    },
    updateRequired: {
      title: 'ヘルスコネクトの準備が必要です',
      message: 'ヘルスコネクトをインストール、または更新してください。それまでは消費カロリーを推定します。',
      action: 'Google Playを開く',
    },
    unsupported: {
      title: 'この端末では利用できません',
      message: '{{store}}に対応していないため、消費カロリーは推定値になります。',
    },
  },
  fallbacks: {
    title: '代わりに使うデータ',
    sources: {
      activeEnergy: '記録した運動の合計',
      restingEnergy: 'プロフィールと体重から推定',
      weight: '手入力やCSVで記録した値',
      bodyFat: '体重と一緒に記録した値',
    },
    note: '記録、収支、トレンド、レポートはそのまま使えます。連携が必要なのは歩数・睡眠・水分だけです。',
  },
  permissions: {
    requestMissing: '残りのデータも連携する',
    open: '{{store}}で許可を管理',
    paths: {
      healthKit: 'プロフィール › アプリ › カロリー収支',
      healthConnect: 'アプリの権限 › カロリー収支',
    },
  },
};
