import { noop } from 'es-toolkit/function';
import type { Language } from '../../src/domain/settings';
import type { Device } from '../../src/services/device';
import { createListenerSet } from './listener-set';

export interface FakeDevice extends Device {
  enterForeground: () => void;
  /** Every URL that the app has opened. The system settings appear as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeDevice(language: Language = 'en'): FakeDevice {
  const { addListener, emitEvent } = createListenerSet();
  const openedUrls: string[] = [];
  let idCount = 0;

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    getLanguage: () => language,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    isTimeZoneStale: () => false,
    reloadApp: noop,
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    subscribeToForeground: addListener,
    setAppearance: noop,
    hideSplashScreen: noop,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    enterForeground: emitEvent,
    openedUrls,
  };
}
