import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { SheetBody } from './SheetBody';

/** Opens the keyboard over a viewport of 300 points, and returns the scroll view's `scrollTo`. */
function openKeyboard({ inputY }) {
  jest.clearAllMocks();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, inputY, 280, 50),
  });
  render(<SheetBody />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  KeyboardController.isVisible.mockReturnValue(true);
  const [, onKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;
  onKeyboardShown();
  return scrollView.instance.scrollTo;
}

test('scrolls to a focused input that the keyboard hides', () => {
  expect(openKeyboard({ inputY: 500 })).toHaveBeenCalledWith({ y: 282 });
});

test('does not scroll to a focused input that is visible', () => {
  expect(openKeyboard({ inputY: 100 })).not.toHaveBeenCalled();
});
