import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: '食事のリマインダー',
  subtitle: '{{minutes}}分前に残りのカロリーを通知',
  preview: '届く通知の例',
  note: '記録済みの食事は通知しません。',
  exactAlarmNote:
    '「アラームとリマインダー」の設定が開いた場合は、時間どおりに通知するため許可してください。',
  requestFailed: '許可を確認できませんでした。端末の設定で通知を許可してください。',
  permissions: {
    requestable: {
      title: '通知の許可が必要です',
      message: '通知を許可すると、リマインダーが届くようになります。',
      action: '通知を許可',
    },
    denied: {
      title: '通知がオフになっています',
      message: 'リマインダーを受け取るには、端末の設定でこのアプリの通知を許可してください。',
      action: '設定を開く',
    },
    inexact: {
      title: '通知が遅れることがあります',
      message: '「アラームとリマインダー」を許可しないと、1時間以上遅れる場合があります。',
      action: '時間どおりの通知を許可',
    },
  },
  notification: {
    title: 'もうすぐ{{meal}}（{{time}}）',
    budgets: {
      breakfast: '朝食に使えるのは、あと{{kcal}} kcalです。',
      lunch: '昼食に使えるのは、あと{{kcal}} kcalです。',
      dinner: '夕食に使えるのは、あと{{kcal}} kcalです。',
    },
    overGoal: '今日は目標より{{kcal}} kcal多めです。',
  },
};
