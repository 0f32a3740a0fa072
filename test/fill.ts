import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testApp';

/** Replaces the text of an input, leaves it, and waits for its validation. */
export async function fillInput(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
  fireEvent(screen.getByLabelText(label), 'blur');
  await act(flushPromises);
}
