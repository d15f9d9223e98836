import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Under the Android preset a role query does not find the native switch. */
export async function setSwitch(label: string | RegExp, isOn: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

/** Gestures such as a swipe are triggered through their accessibility action. */
export async function performAccessibilityAction(buttonName: string | RegExp, actionName: string) {
  await fireEvent(await screen.findByRole('button', { name: buttonName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
