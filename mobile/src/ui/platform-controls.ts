import { createContext, use, type ComponentType, type PropsWithChildren } from 'react';
import type { Language } from '../domain/settings';

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** `value` as text, for platforms whose picker has no inline form. */
  valueText: string;
  language: Language;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** The controls that the operating system draws or drives. */
export interface PlatformControls {
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Surrounds the content of a screen that is presented as a sheet. */
  SheetFrame: ComponentType<PropsWithChildren>;
  Switch: ComponentType<SwitchProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  isScreenReaderEnabled: () => Promise<boolean>;
  playHaptic: (kind: HapticKind) => void;
  /** Takes over Android's back button until the returned function is called. */
  interceptBackPress: (listener: () => void) => () => void;
}

export const PlatformControlsContext = createContext<PlatformControls | null>(null);

export function usePlatformControls(): PlatformControls {
  const controls = use(PlatformControlsContext);
  if (controls === null) throw new Error('usePlatformControls requires a PlatformControlsContext provider');
  return controls;
}
