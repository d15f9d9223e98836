export const widget = {
  withinGoal: { label: 'Left today', headline: '{{kcal}} kcal left' },
  overGoal: { label: 'Over goal', headline: '{{kcal}} kcal over' },
  estimatedExpenditure: 'Burned (est.)',
  updated: 'Updated {{time}}',
  nothingLogged: 'Nothing logged yet',
  setUp: 'Open the app',
};
