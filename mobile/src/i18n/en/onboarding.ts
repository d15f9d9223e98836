export const onboarding = {
  progress: '{{step}} of {{total}}',
  welcome: {
    title: 'Eaten, minus burned.\nOne clear number.',
    logging: { title: 'Log a meal in seconds', message: 'Tap a favorite, search or take a photo' },
    health: { title: 'Your burn fills itself in', message: 'From your phone’s health data' },
    privacy: { title: 'No account', message: 'Records stay encrypted on this phone' },
    start: 'Get started',
    restore: 'Restore from a backup',
    disclaimer: 'Not a medical device. Talk to a professional before changing your diet.',
  },
  profile: {
    title: 'About you',
    subtitle: 'A few details make the numbers yours.',
    reason: {
      heading: 'Why we ask',
      title: 'You burn most calories at rest',
      message: 'How many depends on your sex, age and size. Your daily goal starts from that.',
    },
    units: 'Units',
    metric: 'kg, cm',
    imperial: 'lb, ft/in',
  },
  goal: {
    title: 'Set your daily goal',
    subtitle: 'You can change it any time in Settings.',
    paces: { gentle: 'Gentle', steady: 'Steady', brisk: 'Brisk' },
    weeklyChange: 'About {{amount}} {{unit}} a week',
    maintain: 'Keep your weight',
    maintainHint: 'Eat about what you burn',
    expenditure: 'You burn an estimated {{kcal}} kcal a day',
    waitingTitle: 'Your suggestion appears here',
    waitingMessage: 'Enter a target weight to see a daily goal that fits you.',
    restrictions: {
      minor:
        'We don’t suggest eating less than you burn while you may still be growing. A doctor can advise you.',
      lowTargetBmi:
        'That target is below the healthy range for your height, so we don’t suggest eating less than you burn.',
    },
    belowMinimum: 'Below the suggested minimum',
    atMinimum: 'We don’t suggest less than {{kcal}} kcal a day, so the pace is adjusted.',
  },
  mealTimes: {
    title: 'When do you eat?',
    subtitle: 'We use these times to share out what’s left of your day.',
    finish: 'Start tracking',
  },
};
