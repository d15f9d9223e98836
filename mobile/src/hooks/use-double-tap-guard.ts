import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Wraps a handler that leaves its button on screen, so that a double tap runs it once. */
export function useDoubleTapGuard(handlePress: () => unknown): () => void {
  const isBlocked = useRef(false);
  return () => {
    if (isBlocked.current) return;
    isBlocked.current = true;
    setTimeout(() => (isBlocked.current = false), DOUBLE_TAP_INTERVAL_MS);
    handlePress();
  };
}
