import type { ReactElement } from 'react';

export function AdPrivacySection(): ReactElement | null {
  return null;
}
