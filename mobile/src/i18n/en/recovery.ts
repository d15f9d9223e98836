export const recovery = {
  title: 'Your records couldn’t be opened',
  reasons: {
    keyUnavailable:
      'The phone didn’t release the key to your records. Unlock it and try again. Nothing has been changed.',
    keyMissing:
      'Your records are encrypted with a key that isn’t on this phone. This can happen after moving to a new phone. Nothing has been deleted.',
    encryptionUnavailable:
      'Encryption isn’t working in this copy of the app, so it won’t store anything. Update the app and try again.',
    openFailed:
      'The file with your records couldn’t be read. Restart the phone and try again. Nothing has been deleted.',
    migrationFailed:
      'Your records couldn’t be updated for this version of the app. Free up some storage or update the app, then try again. Nothing has been changed.',
  },
  retryFailed: 'Your records still couldn’t be opened.',
  restoreWarning:
    'The records that couldn’t be opened will be deleted for good and replaced by the backup’s.',
  restoreFailed:
    'Couldn’t restore. Your backup file is unchanged. Check your phone’s free storage and try again.',
  resetFailed: 'Couldn’t delete the records. Restart the phone and try again.',
  reset: 'Start from scratch',
  resetTitle: 'Delete these records and start again?',
  resetMessage: 'The records on this phone will be deleted for good. Backup files aren’t affected.',
  resetConfirm: 'Delete and start again',
};
