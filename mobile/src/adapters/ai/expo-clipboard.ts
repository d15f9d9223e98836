import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../../services/clipboard';

export function createExpoClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
