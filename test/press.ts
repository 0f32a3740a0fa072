import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testApp';

/** Presses the control `name`, in the open dialog if there is one, and lets its requests settle. */
export async function pressControl(name: string, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await act(flushPromises);
}
