import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Presses the control `name`, in the open dialog if there is one, and lets its requests settle. */
export async function pressControl(name: string, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await act(flushPromises);
}

/** Replaces the text of an input, leaves it, and waits for its validation. */
export async function fillInput(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
  fireEvent(screen.getByLabelText(label), 'blur');
  await act(flushPromises);
}
