import { Dimensions, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  return: Fiber | null;
  memoizedProps: ScalingProps | null;
}

interface ElementProps {
  style?: { fontSize?: string; lineHeight?: string };
}

/** React stores an element's fiber and props under private keys that end in a random suffix. */
function getReactProperty<Value>(element: Element, keyPrefix: string): Value | undefined {
  return Object.entries(element).find(([key]) => key.startsWith(keyPrefix))?.[1];
}

/** react-native-web drops the scaling props, so they are read from the component that received them. */
function getMaxFontScale(element: Element): number {
  let fiber = getReactProperty<Fiber | null>(element, '__reactFiber$');
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
  const { allowFontScaling, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
  return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? 1);
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  if (scale === 1) return;
  const unscaledStyle = getReactProperty<ElementProps>(element, '__reactProps$')?.style;
  for (const property of ['fontSize', 'lineHeight'] as const) {
    // Without an inline value, the length comes from a style sheet.
    element.style[property] = '';
    const length = parseFloat(unscaledStyle?.[property] ?? getComputedStyle(element)[property]);
    if (length) element.style[property] = `${length * scale}px`;
  }
}

/** Imitates the phone's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const reportFontScale = (): object => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>('#root :is([dir], span, input, textarea)');
    for (const element of elements) scaleText(element, fontScale);
    // Discards the mutations that this callback has caused.
    observer.takeRecords();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
