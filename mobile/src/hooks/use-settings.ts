import { createContext, use } from 'react';
import { updateSettings } from '../database/settings';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { useLocalWrite } from './use-local-write';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return use(SettingsContext);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const runWrite = useLocalWrite();
  return (changes) => runWrite(({ database }) => updateSettings(database, changes));
}
