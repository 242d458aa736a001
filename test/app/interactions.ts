import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, AppState } from 'react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for a system alert, and returns the latest one. */
export async function findAlert() {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, message, buttons = []] = Alert.alert.mock.lastCall;
  return { title, message, buttons };
}

export async function pressAlertButton(text) {
  const { buttons } = await findAlert();
  Alert.alert.mockClear();
  act(() => void buttons.find((button) => button.text === text).onPress?.());
}

export function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
