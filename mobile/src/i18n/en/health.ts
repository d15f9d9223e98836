export const health = {
  stores: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  deniedOrEmpty: 'Not allowed, or no data in Health',
  notAvailable: 'Not available',
  connect: 'Connect',
  requestFailed: 'Couldn’t open {{store}}. Try again.',
  metrics: {
    activeEnergy: 'Active energy',
    restingEnergy: 'Resting energy',
    weight: 'Weight',
    bodyFat: 'Body fat',
    steps: 'Steps',
    sleep: 'Sleep',
    water: 'Water',
  },
  sections: { core: 'For your balance', optional: 'Also show' },
  readOnlyNote: 'The app only reads from {{store}}. It never adds or changes anything there.',
  onboarding: {
    title: 'Fill in your burn',
    subtitle: 'With {{store}}, what you burn is counted for you.',
    energy: { title: 'Calories burned', message: 'Active and resting energy' },
    body: { title: 'Weight and body fat', message: 'From your scale or other apps' },
    skip: 'Not now',
  },
  home: {
    syncLabel: '{{metric}} sync',
    lastSync: '{{metric}} synced: {{time}}',
    noData: { steps: 'No steps yet', sleep: 'No sleep data', water: 'No water yet' },
    source: 'From {{store}}',
    stepGoal: '/\u00A0{{steps}}',
    trendsHint: 'Opens Trends',
  },
  syncing: 'Syncing…',
  lastSync: 'Last synced: {{time}}',
  metricStates: { synced: 'Up to date', noRecentData: 'No recent data', failed: 'Couldn’t read' },
  connections: {
    pending: { title: 'Reading from {{store}}', message: 'The first sync can take a moment.' },
    connected: {
      title: 'Connected to {{store}}',
      message: 'Syncs each time you open the app.',
      action: 'Sync now',
    },
    notConnected: {
      title: 'Not connected',
      message: 'What you burn is estimated. {{store}} can supply what your phone or watch measures.',
      action: 'Connect',
    },
    noData: {
      title: 'Nothing from {{store}} yet',
      message: 'Either access is turned off or there’s no data. Your iPhone doesn’t tell apps which.',
      action: 'Check access',
    },
    failed: {
      title: 'Couldn’t read some health data',
      message: 'The values from the last sync are still shown.',
      action: 'Try again',
    },
    updateRequired: {
      title: 'Install or update Health Connect',
      message: 'It’s missing or out of date on this phone, so what you burn is estimated.',
      action: 'Open Google Play',
    },
    unsupported: {
      title: 'Not available on this device',
      message:
        '{{store}} doesn’t run here. What you burn is estimated from your profile and the exercise you log.',
    },
  },
  permissions: {
    requestMissing: 'Allow the missing data',
    open: 'Manage in {{store}}',
    paths: {
      healthKit: 'Profile › Apps › Calorie Balance',
      healthConnect: 'App permissions › Calorie Balance',
    },
  },
};
