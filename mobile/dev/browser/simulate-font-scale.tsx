import type { ComponentType, ReactElement } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { TextComponentsContext, type TextComponents } from '../../src/ui/text-components';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Wraps `App` in an imitation of the phone's text size setting, which a browser does not have. */
export function simulateFontScale(App: ComponentType, fontScale: number): ComponentType {
  if (fontScale === 1) return App;
  const reportFontScale = (): object => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  function getScaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }: ScalingProps): TextStyle {
    const scale = allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  }

  const components: TextComponents = {
    NativeText: (props) => <Text {...props} style={[props.style, getScaledStyle(props)]} />,
    NativeTextInput: (props) => <TextInput {...props} style={[props.style, getScaledStyle(props)]} />,
  };

  return function ScaledApp(): ReactElement {
    return (
      <TextComponentsContext value={components}>
        <App />
      </TextComponentsContext>
    );
  };
}
