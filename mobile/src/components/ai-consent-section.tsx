import type { ReactElement } from 'react';

export function AiConsentSection(): ReactElement | null {
  return null;
}
