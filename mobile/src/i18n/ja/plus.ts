import type { plus as english } from '../en/plus';
import { privacyPolicy, terms } from './legal';

export const plus: typeof english = {
  paywall: {
    title: 'この先の変化が見える',
    illustration: {
      label: '体重の見通しの表示例。推定の範囲が目標に届いています',
      target: '目標',
      example: '表示例',
    },
    outlook: { title: '体重の見通しと消費カロリー', message: '毎日の記録から推定します' },
    comparisons: { title: '平均と比較', message: '先週との違いや、基準値との差がわかります' },
    allowance: { title: 'AIは1日{{allowance}}回、広告なし', message: 'Web検索に対応。相談の履歴も無制限' },
    periodLabel: 'お支払いプラン',
    saving: '{{percent}}%お得',
    pricePerMonth: '1か月あたり{{price}}',
    billedMonthly: '毎月のお支払い',
    startTrial: '{{dayCount}}日間無料で試す',
    subscribe: 'Plusに登録する',
    trialTerms: {
      yearly: '無料期間の後は年額{{price}}。解約するまで自動更新されます。',
      monthly: '無料期間の後は月額{{price}}。解約するまで自動更新されます。',
    },
    paidTerms: {
      yearly: '年額{{price}}。解約するまで自動更新されます。',
      monthly: '月額{{price}}。解約するまで自動更新されます。',
    },
    lapsedTitle: 'いつでも続きから再開できます',
    activeTitle: 'Plusへようこそ',
  },
  links: { restore: '購入を復元', restoring: '復元中…', terms: '利用規約', privacy: 'プライバシー' },
  periods: { yearly: '年額プラン', monthly: '月額プラン' },
  store: {
    loading: '価格を読み込んでいます',
    offline: { title: '接続が必要です', message: 'オンラインになると価格が表示されます。' },
    unavailable: {
      title: 'ストアに接続できません',
      message: 'アプリストアにサインインしているか確認して、もう一度お試しください。',
    },
    outsideJapan: {
      title: 'Plusは日本国内向けのプランです',
      message: 'ストアのアカウントが日本以外に設定されています。購入済みの場合は復元できます。',
    },
  },
  outcomes: {
    cancelled: 'キャンセルしました。料金はかかりません。',
    restored: '購入を復元しました',
    dismiss: 'OK',
    pointsAdded: '{{pointCount}}ポイントを追加しました',
    pending: {
      title: '承認待ちです',
      message: '承認またはお支払いが完了すると、自動で反映されます。再購入は不要です。',
    },
    failed: {
      title: '購入を完了できませんでした',
      message: '通信環境とストアのお支払い方法を確認して、もう一度お試しください。',
    },
    unconfirmed: {
      title: '購入の反映が遅れています',
      message:
        'ストアでの購入は完了しています。アプリを開くたびに自動で確認しますので、再購入せずにお待ちください。',
    },
    rejected: {
      title: '購入を確認できませんでした',
      message:
        '「購入を復元」をお試しください。解決せず請求が発生している場合は、ストアに返金を申請してください。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message:
        'このアカウントには有効なPlusの登録がありません。別のアカウントで登録した場合は、切り替えてからお試しください。',
    },
    restoreFailed: {
      title: '復元できませんでした',
      message: 'ストアから応答がありません。通信環境を確認して、もう一度お試しください。',
    },
  },
  plan: {
    title: 'プランとポイント',
    names: {
      free: '無料プラン',
      lapsed: '無料プラン',
      trial: 'Plus無料体験',
      trialEnding: 'Plus無料体験',
      renewing: 'Plus',
      ending: 'Plus',
      gracePeriod: 'Plus',
      renewalDue: '更新の確認待ち',
    },
    statuses: {
      free: '記録・トレンド・レポートはずっと無料です。',
      lapsed: 'Plusは{{date}}に終了しました。記録と設定はそのまま残っています。',
      trial: '{{date}}まで無料。その後は自動更新',
      trialEnding: '{{date}}に終了します。料金はかかりません。',
      renewing: '次回の更新日：{{date}}',
      ending: '{{date}}に終了（自動更新オフ）',
      gracePeriod:
        'お支払いを確認できませんでした。Plusを続けるには、{{date}}までにお支払い方法を更新してください。',
      renewalDue: '{{date}}の更新をまだ確認できていません。オンラインで確認でき次第、Plusに戻ります。',
    },
    seePlus: 'Plusを見る',
    paymentProblem: 'お支払い未完了',
    manage: 'プランを管理・解約',
    manageFailed: '管理画面を開けませんでした。アプリストアから開いてください。',
  },
  allowance: {
    title: 'AIの残り回数',
    remainingUnit: '/ {{allowance}}回（今日）',
    summary: '今日のAIは残り{{remainingCount}}/{{allowance}}回',
    explanation: 'すべてのAI機能で共通。毎日リセットされます。',
  },
  points: {
    title: '保有ポイント',
    unit_one: 'ポイント',
    unit_other: 'ポイント',
    amount_one: '{{amount}}ポイント',
    amount_other: '{{amount}}ポイント',
    explanation: '1日の回数を使い切ると、1回につき1ポイントを使います。有効期限はありません。',
    buyTitle: 'ポイントを購入',
    buying: '購入手続き中',
    buyLabel: '{{pointCount}}ポイントを{{price}}で購入',
    locked: { title: 'ポイントの購入はPlus限定です', message: 'お持ちのポイントは無料プランでも使えます。' },
  },
  ads: {
    label: '広告',
    remove: '広告を非表示にする',
    section: '広告',
    free: {
      title: '広告はパーソナライズされません',
      message:
        '無料プランでは、トレンドとレポートにGoogleの広告を表示します。記録やヘルスケアのデータを広告に使うことはありません。',
    },
    plus: { title: 'Plusでは広告を表示しません', message: 'Plusのご利用中は、広告の読み込みも行いません。' },
    choices: '広告のプライバシー設定',
    choicesFailed: '広告の設定を開けませんでした。通信環境を確認して、もう一度お試しください。',
  },
  contact: 'お問い合わせ',
  terms,
  privacyPolicy,
};
