import { bisectCenter } from 'd3-array';
import { clamp } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { usePlatformControls } from '../platform-controls';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 200;
const TOOLTIP_TIMEOUT_MS = 3000;

interface Selection {
  index: number;
  /** A hidden selection keeps its index, so that a screen reader continues from it. */
  phase: 'dragging' | 'released' | 'hidden';
}

interface InspectionState {
  gesture: ReturnType<typeof useCompetingGestures>;
  selectedIndex: number | null;
  isVisible: boolean;
  moveSelection: (offset: number) => void;
}

/**
 * Selects the item nearest to a tap, a long press or a horizontal drag. A vertical drag is left to
 * the scroll view. `positions` are the items' distances from the left edge, in ascending order.
 */
export function useChartInspection(positions: readonly number[]): InspectionState {
  const { playHaptic } = usePlatformControls();
  const [selection, setSelection] = useState<Selection | null>(null);
  const isVisible = selection !== null && selection.phase !== 'hidden';

  useEffect(() => {
    if (selection?.phase !== 'released') return;
    const timeoutId = setTimeout(() => setSelection({ ...selection, phase: 'hidden' }), TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [selection]);

  function selectNearest({ x }: { x: number }): void {
    const index = bisectCenter(positions, x);
    if (positions.length === 0 || (selection?.phase === 'dragging' && selection.index === index)) return;
    playHaptic('selection');
    setSelection({ index, phase: 'dragging' });
  }

  function releaseSelection(): void {
    setSelection((current) => current && { ...current, phase: 'released' });
  }

  function moveSelection(offset: number): void {
    const startIndex = selection?.index ?? (offset > 0 ? -1 : positions.length);
    setSelection({ index: clamp(startIndex + offset, 0, positions.length - 1), phase: 'released' });
  }

  // The Worklets Babel plugin rejects spread syntax in a gesture's configuration.
  const dragGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: selectNearest,
    onDeactivate: releaseSelection,
  });
  const longPressGesture = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: selectNearest,
    onUpdate: selectNearest,
    onDeactivate: releaseSelection,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: selectNearest,
    onDeactivate: releaseSelection,
  });
  const gesture = useCompetingGestures(dragGesture, longPressGesture, tapGesture);

  return { gesture, selectedIndex: selection?.index ?? null, isVisible, moveSelection };
}
