import { privacyPolicy, terms } from './legal';

export const plus = {
  paywall: {
    title: 'See where you’re heading',
    illustration: {
      label: 'An example of the weight outlook: an estimated range that reaches the target',
      target: 'Target',
      example: 'Example',
    },
    outlook: { title: 'Weight outlook and your own burn', message: 'Estimated from your records' },
    comparisons: { title: 'Averages and comparisons', message: 'Week on week, and with reference values' },
    allowance: {
      title: '{{allowance}} AI requests a day, no ads',
      message: 'With web search and your full Ask history',
    },
    periodLabel: 'Billing period',
    saving: 'Save {{percent}}%',
    pricePerMonth: '{{price}} a month',
    billedMonthly: 'Billed every month',
    startTrial: 'Try {{dayCount}} days free',
    subscribe: 'Subscribe to Plus',
    trialTerms: {
      yearly: 'Then {{price}} a year. Renews until you cancel.',
      monthly: 'Then {{price}} a month. Renews until you cancel.',
    },
    paidTerms: {
      yearly: '{{price}} a year. Renews until you cancel.',
      monthly: '{{price}} a month. Renews until you cancel.',
    },
    lapsedTitle: 'Pick up where you left off',
    activeTitle: 'You’re on Plus',
  },
  links: { restore: 'Restore purchases', restoring: 'Restoring…', terms: 'Terms', privacy: 'Privacy' },
  periods: { yearly: 'Yearly', monthly: 'Monthly' },
  store: {
    loading: 'Loading prices',
    offline: { title: 'Needs connection', message: 'Prices appear here as soon as you’re back online.' },
    unavailable: {
      title: 'Can’t reach the store',
      message: 'Check that you’re signed in to your phone’s app store, then try again.',
    },
    outsideJapan: {
      title: 'Plus is offered in Japan',
      message: 'Your store account is in another country. You can still restore an earlier purchase.',
    },
  },
  outcomes: {
    cancelled: 'Cancelled. No charge.',
    restored: 'Purchases restored',
    dismiss: 'OK',
    pointsAdded: '{{pointCount}} points added',
    pending: {
      title: 'Waiting for approval',
      message:
        'Your purchase is added automatically once it’s approved or paid. There’s no need to buy it again.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your connection and the payment method of your store account, then try again.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      message:
        'We couldn’t confirm it yet. The app tries again each time you open it, so don’t buy it again.',
    },
    rejected: {
      title: 'Couldn’t verify the purchase',
      message:
        'Try Restore purchases. If that doesn’t help and you were charged, ask the store for a refund.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'This store account has no active Plus subscription. If you subscribed with another account, sign in to it and try again.',
    },
    restoreFailed: {
      title: 'Couldn’t restore',
      message: 'The store didn’t answer. Check your connection and try again.',
    },
  },
  plan: {
    title: 'Plan and points',
    names: {
      free: 'Free plan',
      lapsed: 'Free plan',
      trial: 'Plus trial',
      trialEnding: 'Plus trial',
      renewing: 'Plus',
      ending: 'Plus',
      gracePeriod: 'Plus',
      renewalDue: 'Renewal due',
    },
    statuses: {
      free: 'Logging, Trends and Reports stay free.',
      lapsed: 'Plus ended on {{date}}. Your records and settings are kept.',
      trial: 'Free until {{date}}, then it renews',
      trialEnding: 'Ends on {{date}}. You won’t be charged.',
      renewing: 'Renews on {{date}}',
      ending: 'Ends on {{date}} and won’t renew',
      gracePeriod: 'The last payment failed. Update your payment method by {{date}} to keep Plus.',
      renewalDue: 'Plus was due to renew on {{date}}. It returns as soon as the app can confirm that online.',
    },
    seePlus: 'See Plus',
    paymentProblem: 'Payment failed',
    manage: 'Manage subscription',
    manageFailed: 'Couldn’t open your subscriptions. Open them in your phone’s app store.',
  },
  allowance: {
    title: 'AI requests',
    remainingUnit: 'of {{allowance}} left today',
    summary: '{{remainingCount}} of {{allowance}} AI requests left today',
    explanation: 'Estimates, AI summaries and Ask share these. They refill every day.',
  },
  points: {
    title: 'Points',
    unit_one: 'point',
    unit_other: 'points',
    amount_one: '{{amount}} point',
    amount_other: '{{amount}} points',
    explanation: 'Once the day’s requests run out, each one uses 1 point. Points never expire.',
    buyTitle: 'Buy points',
    buying: 'Buying',
    buyLabel: 'Buy {{pointCount}} points for {{price}}',
    locked: { title: 'Buying points needs Plus', message: 'Points you already have work on any plan.' },
  },
  ads: {
    label: 'Ad',
    remove: 'Remove ads',
    section: 'Ads',
    free: {
      title: 'Ads aren’t personalized',
      message:
        'The free plan shows a Google banner on Trends and Reports. Your records and health data are never used for ads.',
    },
    plus: { title: 'No ads on Plus', message: 'The app requests no ads while you have Plus.' },
    choices: 'Ad privacy choices',
    choicesFailed: 'Couldn’t open your ad choices. Check your connection and try again.',
  },
  contact: 'Contact us',
  terms,
  privacyPolicy,
};
