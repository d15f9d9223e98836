export const settings = {
  title: 'Settings',
  sections: { day: 'Your day', display: 'Display', data: 'Your data', about: 'About' },
  rows: {
    goals: 'Profile and goals',
    mealTimes: 'Meal times and reminders',
    health: 'Health data',
    appearance: 'Appearance',
    languageAndUnits: 'Language and units',
    backup: 'Backup and restore',
    importExport: 'Import and export',
    privacy: 'Privacy',
    disclaimer: 'Medical disclaimer',
    foodSources: 'Food data sources',
  },
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Same as phone', en: 'English', ja: '日本語' },
  languageAndUnit: '{{language}}, {{unit}}',
  weightUnit: 'Weight',
  weightUnits: { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' },
  heightUnit: 'Height',
  heightUnits: { cm: 'Centimeters (cm)', ftIn: 'Feet and inches (ft/in)' },
  mealTimesNote:
    'What’s left of your goal is shared among the meals still to come: 30% for breakfast, and 35% each for lunch and dinner.',
  goals: {
    calories: 'Calories',
    body: 'Body',
    macronutrients: 'Protein, fat and carbs',
    habits: 'Every day',
    profile: 'Profile',
    direction: 'Aim',
    directions: { lose: 'Lose', maintain: 'Maintain', gain: 'Gain' },
    expenditureGoal: 'That means burning {{kcal}} kcal a day.',
    surplusError: 'Enter a surplus below your intake goal',
    percentTotalError: 'These add up to {{total}}%. Make them add up to 100%',
    effectiveNote: 'New goals apply from today. Earlier days keep the goals they had.',
    lowIntake: {
      title: 'That’s a low goal',
      message:
        'Below {{kcal}} kcal a day it’s hard to get the nutrients you need. It’s worth checking with a doctor or dietitian.',
    },
  },
  disclaimer: {
    device: {
      title: 'Not a medical device',
      message: 'This app helps you keep records. It doesn’t diagnose, treat or prevent any condition.',
    },
    estimates: {
      title: 'Numbers are estimates',
      message:
        'Food labels, wearables, formulas and AI all have errors. Trends over weeks say more than any single day.',
    },
    professional: {
      title: 'Talk to a professional',
      message:
        'Ask a doctor or dietitian before changing your diet or exercise, especially if you are under 18, pregnant or breastfeeding, or have a medical condition.',
    },
    wellbeing: {
      title: 'If counting feels heavy',
      message:
        'If tracking makes you anxious about food or your body, take a break and talk to a doctor or someone you trust.',
    },
  },
};
