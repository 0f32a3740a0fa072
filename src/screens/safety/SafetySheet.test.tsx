import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { createFakeBackend } from '../../../test/fakeBackend';
import { buildMatch, PARTNER_ID } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { flushPromises } from '../../../test/testApp';
import { Button } from '../../components/Button';
import { SafetySheet } from './SafetySheet';

const match = buildMatch();

function SheetHost(props) {
  const [view, setView] = useState('menu');
  return (
    <>
      <Button label="Open report" onPress={() => setView('report')} />
      <SafetySheet
        view={view}
        onChangeView={setView}
        target={{ id: PARTNER_ID, name: 'Northlight' }}
        {...props}
      />
    </>
  );
}

async function renderSheet(props = {}) {
  const backend = createFakeBackend();
  backend.on('GET /matches', { matches: [match], badgeCount: 0, nextCursor: null });
  const onDone = jest.fn();
  await renderWithApp(<SheetHost onDone={onDone} {...props} />, { backend });
  jest.useFakeTimers();
  return { backend, onDone };
}

/** Ends the exit animation, and sends the event with which iOS reports the dismissal. */
async function finishDismissal() {
  await act(async () => {
    jest.advanceTimersByTime(500);
    screen.UNSAFE_getByType(Modal).props.onDismiss?.();
    await flushPromises();
  });
}

afterEach(() => jest.useRealTimers());

test('the menu offers no Unmatch without a match', async () => {
  await renderSheet();

  expect(screen.queryByRole('button', { name: 'Unmatch' })).toBeNull();
});

test('a report sends its reason and its trimmed note', async () => {
  const { backend, onDone } = await renderSheet();

  await pressControl('Report');
  await pressControl('Spam', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Sells SEO ');
  await pressControl('Send report');
  await finishDismissal();

  expect(backend.getRequests('POST /reports').map(({ body }) => body)).toEqual([
    { targetId: PARTNER_ID, reason: 'spam', note: 'Sells SEO' },
  ]);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('a report needs a reason', async () => {
  await renderSheet();

  await pressControl('Report');
  await pressControl('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a note above the limit is not sent', async () => {
  const { backend } = await renderSheet();

  await pressControl('Report');
  await pressControl('Spam', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(1001));
  await pressControl('Send report');
  await finishDismissal();

  expect(backend.getRequests('POST /reports')).toEqual([]);
});

test('closing the sheet keeps a typed note', async () => {
  await renderSheet();
  await pressControl('Report');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Sells SEO');

  await pressControl('Close');
  await finishDismissal();
  await pressControl('Open report');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sells SEO');
});

describe.each([
  ['Block', 'POST /blocks'],
  ['Unmatch', 'POST /matches/:id/unmatch'],
])('%s', (action, route) => {
  test('is sent after its confirmation', async () => {
    const { backend } = await renderSheet({ matchId: match.id });

    await pressControl(action);
    await pressControl(action);
    await finishDismissal();

    expect(backend.getRequests(route)).toHaveLength(1);
  });

  test('is not sent after Cancel', async () => {
    const { backend, onDone } = await renderSheet({ matchId: match.id });

    await pressControl(action);
    await pressControl('Cancel');
    await finishDismissal();

    expect(backend.getRequests(route)).toEqual([]);
    expect(onDone).not.toHaveBeenCalled();
  });
});

test('a confirmed block is sent when the screen is removed during the exit animation', async () => {
  const { backend } = await renderSheet();
  await pressControl('Block');
  await pressControl('Block');

  screen.unmount();
  await flushPromises();

  expect(backend.getRequests('POST /blocks')).toHaveLength(1);
});
