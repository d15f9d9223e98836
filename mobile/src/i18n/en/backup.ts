export const backup = {
  status: {
    noneTitle: 'No backup yet',
    noneMessage: 'Your records are only on this phone. A backup keeps them safe if it’s lost or replaced.',
    createdTitle: 'Last backup created',
    createdMessage: 'A backup only helps if you keep the file somewhere other than this phone.',
  },
  onThisPhone: 'On this phone',
  counts: { healthDays: 'Days of health data', savedItems: 'Saved items', askThreads: 'Ask conversations' },
  password: 'Password',
  showPassword: 'Show password',
  create: {
    title: 'Create a backup',
    heading: 'Choose a password',
    message: 'Every record and setting goes into one file, encrypted with this password.',
    confirmation: 'Password again',
    minLength: '{{length}}+ characters',
    tooShort: 'Use at least {{length}} characters',
    mismatch: 'The two passwords don’t match',
    warningTitle: 'This password can’t be recovered',
    warningMessage: 'Without it nobody can open the backup, not even us. Write it down somewhere safe.',
    submit: 'Create backup',
    stages: { reading: 'Collecting your records…', encrypting: 'Encrypting…' },
    failed: 'Couldn’t create the backup. Your records are unchanged. Try again.',
    tooLarge: 'Your records don’t fit in a {{size}} MB backup. Export them as CSV files instead.',
    readyTitle: 'Your backup file is ready',
    readyMessage:
      'Check that it arrived where you sent it, such as your cloud drive. If you closed the share sheet, it hasn’t been saved.',
    shareAgain: 'Save or send the file',
    fileSizeKb: 'Encrypted file · {{size}} KB',
    fileSizeMb: 'Encrypted file · {{size}} MB',
  },
  restore: {
    title: 'Restore from a backup',
    heading: 'Bring your records back',
    message: 'Nothing changes until you’ve seen what’s in the backup and confirmed.',
    steps: {
      file: { title: 'Choose the backup file', message: 'From your cloud drive or downloads' },
      password: { title: 'Enter its password', message: 'The one you chose when you created it' },
      review: { title: 'Check and confirm', message: 'See its date and how many records it holds' },
    },
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    unchanged: 'Nothing has been changed',
    failures: {
      unreadable: {
        title: 'This file couldn’t be read',
        message: 'If it’s in a cloud drive, download it to the phone first, then choose it again.',
      },
      tooLarge: {
        title: 'This file is too large',
        message: 'A backup is never larger than {{size}} MB. Check that you chose the right file.',
      },
      foreign: {
        title: 'This isn’t a backup file',
        message: 'Look for a file whose name starts with “calorie-balance-backup”.',
      },
      truncated: {
        title: 'This backup is incomplete',
        message:
          'Part of the file is missing or damaged. Download or copy it again, or choose another backup.',
      },
      newerVersion: {
        title: 'This backup needs a newer app',
        message: 'It was created by a later version. Update the app, then choose the file again.',
      },
      unsupportedIterations: {
        title: 'This backup’s encryption isn’t supported',
        message:
          'Its encryption settings aren’t ones this app writes, so it may have been edited. Choose another copy.',
      },
      invalidContents: {
        title: 'This backup’s records aren’t valid',
        message: 'The password is right, but the records inside can’t be used. Choose another backup.',
      },
    },
    passwordHeading: 'Unlock the file',
    passwordMissing: 'Enter the password',
    wrongPassword: 'Password incorrect',
    unlock: 'Open backup',
    decrypting: 'Decrypting…',
    validating: 'Checking the records…',
    createdAt: 'Backup created',
    inBackup: 'In this backup',
    toBeReplaced: 'On this phone, to be replaced',
    submit: 'Restore',
    restoring: 'Restoring…',
    confirmTitle: 'Replace all data?',
    confirmMessage:
      'Every record and setting on this phone will be replaced by the backup’s. This can’t be undone.',
    confirm: 'Replace and restore',
    restored: 'Backup restored',
    failed: 'Couldn’t restore. Your records are unchanged. Check your phone’s free storage and try again.',
  },
  deleteAll: {
    title: 'Delete all data',
    note: 'Deleting keeps your plan and points, and doesn’t touch your phone’s health app.',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'Every record, saved item, conversation and setting on this phone will be deleted. Only a backup can bring them back.',
    confirm: 'Delete everything',
    deleted: 'All data deleted',
  },
};
