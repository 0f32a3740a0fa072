import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testApp';

/** Presses a control, and waits for the validation and the requests that this starts. */
export async function press(name: string, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

/** Replaces the text of an input, leaves it, and waits for its validation. */
export async function fill(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
  fireEvent(screen.getByLabelText(label), 'blur');
  await act(flushPromises);
}
