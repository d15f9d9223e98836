export const terms = {
  title: 'Terms of use',
  sections: {
    service: {
      title: 'Using the app',
      body: 'Calorie Balance is for your personal use. Logging, Trends and Reports are free. By using the app you accept these terms and those of the store you got it from.',
    },
    health: {
      title: 'Not medical advice',
      body: 'The app is not a medical device. Calories, outlooks and AI answers are estimates and can be wrong. Talk to a professional before changing your diet or exercise.',
    },
    subscription: {
      title: 'Plus subscription',
      body: 'Plus is offered in Japan, monthly or yearly, at the price shown before you buy. Your store account is charged, and the subscription renews by itself unless you cancel at least 24 hours before the period ends.',
    },
    trial: {
      title: 'Free trial',
      body: 'Eligible new subscribers get {{dayCount}} days free, once. The first payment is taken when the trial ends, unless you cancel at least 24 hours earlier.',
    },
    cancellation: {
      title: 'Cancelling and refunds',
      body: 'Cancel any time in your store’s subscription settings. Deleting the app does not cancel. Plus lasts to the end of the paid period, and your records stay afterwards. The store handles refunds. A refund removes what was bought.',
    },
    points: {
      title: 'AI requests and points',
      body: 'Only a successful AI request counts toward the daily allowance. Past the allowance, each request uses 1 point. Points can be bought on Plus or during the trial. They never expire, and can’t be transferred or exchanged for money.',
    },
    records: {
      title: 'Your records',
      body: 'Your records are yours and are stored on your phone, so we can’t recover them for you. Make a backup before you change or reset your phone.',
    },
  },
};

export const privacyPolicy = {
  title: 'Privacy policy',
  sections: {
    device: {
      title: 'Records stay on your phone',
      body: 'There is no account. Your profile, records and Ask history are stored on your phone with AES-256 encryption. The numbers shown in the widget and in reminders are kept by the system, outside that encryption.',
    },
    health: {
      title: 'Health data',
      body: 'With your permission the app reads active energy, resting energy, weight, body fat, steps, sleep and water. It never writes to your health store, and never sells this data or uses it for ads.',
    },
    ai: {
      title: 'AI features',
      body: 'After you agree, the text or photo you submit and summaries of your records go through our server to OpenAI (estimates and report summaries) or Anthropic (Ask). Summaries hold totals, never food names. With Plus, the AI may search the web using words from your request. You can withdraw your consent in Settings.',
    },
    server: {
      title: 'What our server keeps',
      body: 'A random ID for this installation, your time zone, your AI request counts, your points and the store’s records of your purchases. Your IP address is used to limit abuse. We never see your name or payment details.',
    },
    barcodes: {
      title: 'Barcodes',
      body: 'When you look up a product, its barcode is sent to Open Food Facts.',
    },
    ads: {
      title: 'Ads',
      body: 'The free plan shows non-personalized ads from Google AdMob. Google receives your IP address, device information and ad interactions to deliver and count ads and to prevent fraud. It receives none of your records.',
    },
    crashes: {
      title: 'Crash reports',
      body: 'Crash reports go to Sentry with records, food names and health values removed. You choose in Settings whether they are sent.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'You can delete all your records in Settings. Contact us about the data on our server, or with any question about this policy.',
    },
  },
};
