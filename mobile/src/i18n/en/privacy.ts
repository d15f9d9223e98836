export const privacy = {
  local: {
    title: 'Your records stay on this phone',
    message: 'They’re encrypted with AES-256. There’s no account, and our server keeps no copy of them.',
  },
  outgoingTitle: 'What leaves this phone',
  outgoing: {
    ai: {
      title: 'AI requests',
      message:
        'Only after you agree: your text, a photo, or your weight, goals and daily totals go through our server to OpenAI or Anthropic. Our server counts requests by a random ID and your time zone.',
    },
    barcode: {
      title: 'Barcodes',
      message:
        'Only the number goes to Open Food Facts, which also sees your IP address. Scanning and food search run on this phone.',
    },
    purchases: {
      title: 'Purchase receipts',
      message: 'They go to our server with a random ID, and it checks them with Apple or Google.',
    },
    ads: {
      title: 'Ads on the free plan',
      message:
        'Google shows non-personalized ads. It gets device information, never your records or health data.',
    },
    crashes: {
      title: 'Crash reports',
      message: 'Sentry gets the kind of error, where in the code it happened and the app’s version.',
    },
  },
  crashReports: {
    section: 'Diagnostics',
    switch: 'Send crash reports',
    note: 'A report never contains records, food names or health values.',
    notConfigured: 'This version of the app sends no crash reports.',
  },
  unencryptedTitle: 'Not encrypted',
  unencrypted: {
    widget: {
      title: 'Widget and reminders',
      message: 'The phone stores their text, such as today’s balance, unencrypted so that it can show it.',
    },
    exports: {
      title: 'CSV files and shared images',
      message: 'Anyone you send them to can read them. Backups are encrypted with your password.',
    },
  },
};
