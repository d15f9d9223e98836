import type { Language, Settings } from '../domain/settings';

export interface Device {
  /** Returns the first supported language in the phone's preference list. */
  getLanguage: () => Language;
  /** Returns an IANA time zone name. */
  getTimeZone: () => string;
  /** Returns true if the phone has left the time zone that `Date` uses. `reloadApp` corrects that. */
  isTimeZoneStale: () => boolean;
  /** Restarts the JavaScript runtime, which discards all state in memory. */
  reloadApp: () => void;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Makes native views, such as pickers and the keyboard, follow the app's appearance setting. */
  setAppearance: (appearance: Settings['appearance']) => void;
  hideSplashScreen: () => void;
  openUrl: (url: string) => Promise<void>;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
}
