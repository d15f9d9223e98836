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

export async function setSwitch(name: string | RegExp, isOn: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

/** Gestures such as a swipe are triggered through their accessibility action. */
export async function performAccessibilityAction(buttonName: string | RegExp, actionName: string) {
  await fireEvent(await screen.findByRole('button', { name: buttonName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
