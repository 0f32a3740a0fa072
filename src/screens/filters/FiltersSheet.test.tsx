import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { createFakeBackend, failRequest } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { emptyFilter } from '../../store';
import { FiltersSheet } from './FiltersSheet';

function renderSheet(backend = createFakeBackend()) {
  return renderWithApp(<FiltersSheet onDismissed={jest.fn()} />, { backend });
}

test('Apply sends the chosen values', async () => {
  const { backend } = await renderSheet();

  fireEvent.changeText(screen.getByLabelText('Keyword'), '  storage ');
  await pressControl('Seed', 'checkbox');
  await pressControl('100 km', 'radio');
  await pressControl('Pilot project', 'checkbox');
  await pressControl('Apply');

  expect(backend.getRequests('PUT /filters')[0].body).toEqual({
    ...emptyFilter,
    keyword: 'storage',
    stages: ['seed'],
    radiusKm: 100,
    cooperationModel: 'pilot',
  });
});

test('a failed save keeps the input and names the cause', async () => {
  const backend = createFakeBackend();
  backend.on('PUT /filters', failRequest('timeout'));
  await renderSheet(backend);

  await pressControl('Seed', 'checkbox');
  await pressControl('Apply');

  expect(screen.getByText("The server didn't answer in time. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Seed')).toBeChecked();
});

test("Android's back button asks before it discards changes", async () => {
  await renderSheet();
  await pressControl('Seed', 'checkbox');

  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], 'requestClose');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding closes the sheet only after its dialog has left the screen', async () => {
  await renderSheet();
  await pressControl('Seed', 'checkbox');
  await pressControl('Close');
  jest.useFakeTimers();

  fireEvent.press(screen.getByLabelText('Discard'));
  if (Platform.OS === 'ios') {
    act(() => jest.advanceTimersByTime(1000));
    act(() => screen.UNSAFE_getAllByType(Modal)[1].props.onDismiss());
  }
  expect(screen.getByLabelText('Apply')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByLabelText('Apply')).toBeNull();
});
