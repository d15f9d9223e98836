import { createContext, type ComponentType, type Ref } from 'react';
import { Text, TextInput, type TextInputInstance, type TextInputProps, type TextProps } from 'react-native';

export interface TextComponents {
  NativeText: ComponentType<TextProps>;
  NativeTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInputInstance> }>;
}

/** The components that apply the system text size. An entry point can provide others to simulate it. */
export const TextComponentsContext = createContext<TextComponents>({
  NativeText: Text,
  NativeTextInput: TextInput,
});
