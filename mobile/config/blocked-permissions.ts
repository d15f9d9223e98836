/** Permissions that Expo's template or a library's manifest adds and that no feature uses. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  // The system's pickers need no permission. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
  'android.permission.READ_EXTERNAL_STORAGE',
  // No expo-secure-store item requires authentication.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Notifications are local.
  'com.google.android.c2dm.permission.RECEIVE',
  // Ads are not personalized.
  'com.google.android.gms.permission.AD_ID',
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
];
