import type { HostInstance } from 'react-native';

export interface ViewCapturer {
  /** Returns the bytes of a PNG image of `view`, which must have `collapsable={false}`. */
  capturePng: (view: HostInstance) => Promise<Uint8Array>;
}
