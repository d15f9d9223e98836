import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  title: '記録を開けませんでした',
  reasons: {
    keyUnavailable:
      '記録を開くための鍵を読み込めませんでした。端末のロックを解除して、もう一度お試しください。データは変更されていません。',
    keyMissing:
      '記録の暗号化に使った鍵がこの端末にありません。機種変更のあとに起こることがあります。データは削除されていません。',
    encryptionUnavailable: '暗号化が機能していないため、データを保存できません。アプリを更新してください。',
    openFailed:
      '記録のファイルを読み込めませんでした。端末を再起動して、もう一度お試しください。データは削除されていません。',
    migrationFailed:
      '記録をこのバージョン用に更新できませんでした。空き容量を増やすかアプリを更新して、もう一度お試しください。データは変更されていません。',
  },
  retryFailed: 'まだ記録を開けません。',
  restoreWarning: '開けなかった記録は完全に削除され、バックアップの内容に置き換わります。',
  restoreFailed:
    '復元できませんでした。バックアップファイルは変更されていません。空き容量を確認して、もう一度お試しください。',
  resetFailed: '記録を削除できませんでした。端末を再起動して、もう一度お試しください。',
  reset: '最初からやり直す',
  resetTitle: '記録を削除してやり直しますか？',
  resetMessage: 'この端末の記録は完全に削除されます。バックアップファイルには影響しません。',
  resetConfirm: '削除してやり直す',
};
