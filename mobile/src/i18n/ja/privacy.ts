import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  local: {
    title: '記録はこの端末に保存されます',
    message: 'AES-256で暗号化しています。アカウントは不要で、記録をサーバーに保管することはありません。',
  },
  outgoingTitle: '外部に送信される情報',
  outgoing: {
    ai: {
      title: 'AIへのリクエスト',
      message:
        '同意した場合のみ、入力した文章、写真、体重・目標・日別の合計を、本アプリのサーバー経由でOpenAIまたはAnthropicに送信します。利用回数の管理には、ランダムなIDとタイムゾーンを使います。',
    },
    barcode: {
      title: 'バーコード',
      message:
        '番号だけをOpen Food Factsに送信します（IPアドレスも伝わります）。読み取りと食品検索は端末内で行います。',
    },
    purchases: {
      title: '購入情報',
      message: 'ランダムなIDとともに本アプリのサーバーに送信し、AppleまたはGoogleに照会します。',
    },
    ads: {
      title: '広告（無料プラン）',
      message:
        'Googleがパーソナライズされていない広告を表示します。端末情報は送信されますが、記録やヘルスケアデータは送信しません。',
    },
    crashes: {
      title: 'クラッシュレポート',
      message: 'エラーの種類、プログラム上の発生箇所、アプリのバージョンをSentryに送信します。',
    },
  },
  crashReports: {
    section: '診断情報',
    switch: 'クラッシュレポートを送信',
    note: 'レポートに記録、食品名、ヘルスケアの数値が含まれることはありません。',
    notConfigured: 'このバージョンのアプリは、クラッシュレポートを送信しません。',
  },
  unencryptedTitle: '暗号化されない情報',
  unencrypted: {
    widget: {
      title: 'ウィジェットとリマインダー',
      message: '今日の収支など表示に必要な文言は、暗号化されずに端末に保存されます。',
    },
    exports: {
      title: 'CSVファイルと共有した画像',
      message: '受け取った人は内容を読めます。バックアップはパスワードで暗号化されます。',
    },
  },
};
