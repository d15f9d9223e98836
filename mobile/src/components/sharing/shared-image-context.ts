import { createContext, use } from 'react';

export const SharedImageContext = createContext(false);

/** True inside the copy of a card that becomes the shared image, where buttons are left out. */
export function useIsSharedImage(): boolean {
  return use(SharedImageContext);
}
