import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  status: {
    noneTitle: 'バックアップはまだありません',
    noneMessage:
      '記録はこの端末だけに保存されています。紛失や機種変更に備えて、バックアップを作成しましょう。',
    createdTitle: '前回のバックアップ作成',
    createdMessage: 'ファイルは、クラウドなどこの端末以外の場所に保管してください。',
  },
  onThisPhone: 'この端末の記録',
  counts: { healthDays: 'ヘルスケアデータの日数', savedItems: 'マイメニュー', askThreads: 'AI相談の履歴' },
  password: 'パスワード',
  showPassword: 'パスワードを表示',
  create: {
    title: 'バックアップを作成',
    heading: 'パスワードを設定',
    message: 'すべての記録と設定を、このパスワードで暗号化して1つのファイルにまとめます。',
    confirmation: 'パスワード（確認）',
    minLength: '{{length}}文字以上',
    tooShort: '{{length}}文字以上で入力してください',
    mismatch: 'パスワードが一致しません',
    warningTitle: 'パスワードは再発行できません',
    warningMessage: '忘れると、運営者を含め誰もバックアップを開けません。安全な場所に控えてください。',
    submit: '作成する',
    stages: { reading: '記録をまとめています…', encrypting: '暗号化しています…' },
    failed: 'バックアップを作成できませんでした。記録は変更されていません。もう一度お試しください。',
    tooLarge: '記録がバックアップの上限（{{size}} MB）を超えています。CSVでエクスポートしてください。',
    readyTitle: 'バックアップファイルを作成しました',
    readyMessage:
      '保存先にファイルがあることを確認してください。共有画面をそのまま閉じた場合は、まだ保存されていません。',
    shareAgain: 'ファイルを保存・送信',
    fileSizeKb: '暗号化済み・{{size}} KB',
    fileSizeMb: '暗号化済み・{{size}} MB',
  },
  restore: {
    title: 'バックアップから復元',
    heading: '記録を引き継ぐ',
    message: '内容を確認して復元を実行するまで、データは変更されません。',
    steps: {
      file: { title: 'ファイルを選ぶ', message: 'クラウドや端末内から選べます' },
      password: { title: 'パスワードを入力する', message: '作成時に設定したパスワードです' },
      review: { title: '内容を確認して復元する', message: '作成日時と記録の件数を表示します' },
    },
    chooseFile: 'ファイルを選択',
    chooseAnotherFile: '別のファイルを選択',
    unchanged: 'データは変更されていません',
    failures: {
      unreadable: {
        title: 'ファイルを読み込めませんでした',
        message: 'クラウド上のファイルは、端末にダウンロードしてから選択してください。',
      },
      tooLarge: {
        title: 'ファイルが大きすぎます',
        message: 'バックアップは最大{{size}} MBです。選択したファイルをご確認ください。',
      },
      foreign: {
        title: 'バックアップファイルではありません',
        message: '名前が「calorie-balance-backup」で始まるファイルを選択してください。',
      },
      truncated: {
        title: 'バックアップが不完全です',
        message:
          'ファイルの一部が欠けているか、破損しています。ダウンロードし直すか、別のバックアップを選択してください。',
      },
      newerVersion: {
        title: 'アプリの更新が必要です',
        message: '新しいバージョンで作成されたバックアップです。アプリを更新してから選択してください。',
      },
      unsupportedIterations: {
        title: '対応していない暗号化設定です',
        message: 'ファイルが書き換えられている可能性があります。別のコピーを選択してください。',
      },
      invalidContents: {
        title: 'バックアップの内容に問題があります',
        message: 'パスワードは正しいものの、記録を読み取れません。別のバックアップを選択してください。',
      },
    },
    passwordHeading: 'パスワードを入力',
    passwordMissing: 'パスワードを入力してください',
    wrongPassword: 'パスワードが違います',
    unlock: 'バックアップを開く',
    decrypting: '復号しています…',
    validating: '記録を確認しています…',
    createdAt: 'バックアップの作成日時',
    inBackup: 'バックアップの内容',
    toBeReplaced: 'この端末の記録（復元すると消えます）',
    submit: '復元する',
    restoring: '復元しています…',
    confirmTitle: 'すべてのデータを置き換えますか？',
    confirmMessage: 'この端末の記録と設定は、すべてバックアップの内容に置き換わります。元には戻せません。',
    confirm: '置き換えて復元',
    restored: 'バックアップから復元しました',
    failed: '復元できませんでした。記録は変更されていません。空き容量を確認して、もう一度お試しください。',
  },
  deleteAll: {
    title: 'すべてのデータを削除',
    note: '削除しても、プランとポイント、端末のヘルスケアアプリのデータは残ります。',
    confirmTitle: 'すべてのデータを削除しますか？',
    confirmMessage:
      'この端末の記録、マイメニュー、相談履歴、設定をすべて削除します。バックアップがないと元に戻せません。',
    confirm: 'すべて削除',
    deleted: 'すべてのデータを削除しました',
  },
};
