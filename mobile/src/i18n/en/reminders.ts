export const reminders = {
  title: 'Meal reminders',
  subtitle: 'The calories left, {{minutes}} minutes before each meal',
  preview: 'What you’ll see',
  note: 'A meal you’ve already logged gets no reminder.',
  exactAlarmNote: 'Your phone may also ask about “Alarms & reminders”. Allow it to get reminders on time.',
  requestFailed: 'Couldn’t ask for permission. Allow notifications in your phone’s settings.',
  permissions: {
    requestable: {
      title: 'Reminders need your permission',
      message: 'Reminders start as soon as your phone lets this app notify you.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are turned off',
      message: 'To get reminders, allow notifications for this app in your phone’s settings.',
      action: 'Open Settings',
    },
    inexact: {
      title: 'Reminders may arrive late',
      message: 'Without “Alarms & reminders”, your phone can delay them by an hour or more.',
      action: 'Allow on-time reminders',
    },
  },
  notification: {
    title: '{{meal}} at {{time}}',
    budgets: {
      breakfast: 'You have {{kcal}} kcal left for breakfast.',
      lunch: 'You have {{kcal}} kcal left for lunch.',
      dinner: 'You have {{kcal}} kcal left for dinner.',
    },
    overGoal: 'You’re {{kcal}} kcal over today’s goal.',
  },
};
