import { omit } from 'es-toolkit/object';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type OverlaysById = Record<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlaysById>> | null>(null);

/**
 * Draws every `Overlay` among its descendants above `children`. Each stack screen has one. Unlike a
 * native modal, an overlay can close while iOS presents or dismisses a sheet, picker or share sheet.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const overlayEntries = Object.entries(overlays);
  return (
    <OverlayContext value={setOverlays}>
      <View aria-hidden={overlayEntries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlayEntries.map(([id, overlay], index) => (
        <View
          key={id}
          aria-hidden={index < overlayEntries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`. Contexts provided below that host do not reach them. */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setOverlays = use(OverlayContext);
  if (setOverlays === null) throw new Error('Overlay requires an OverlayHost ancestor');
  useLayoutEffect(
    () => setOverlays((overlays) => ({ ...overlays, [id]: children })),
    [id, children, setOverlays],
  );
  // Removal is a separate effect, so that an update does not move this overlay above a later one.
  useLayoutEffect(() => () => setOverlays((overlays) => omit(overlays, [id])), [id, setOverlays]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
