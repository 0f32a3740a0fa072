import { act, screen } from '@testing-library/react-native';
import { neverRespond } from '../../../test/fakeBackend';
import { buildMatch, MATCH_ID } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { advanceTime, setOnline } from '../../../test/testApp';
import { ToastHost } from '../../components/ToastHost';
import { loadMatches, swipeProfile } from '../../store';
import { OfflineBanner } from './OfflineBanner';
import { MatchNotice } from './MatchNotice';
import { WaitingDialog } from './WaitingDialog';

const WAITING_TITLE = 'Poor connection – waiting…';

async function renderSlowCall(elapsedMs) {
  const app = await renderWithApp(<WaitingDialog />);
  app.backend.on('GET /matches', neverRespond);
  app.backend.requests.length = 0;
  await act(async () => {
    void app.store.dispatch(loadMatches({ isBlocking: true }));
    await advanceTime(elapsedMs);
  });
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('waiting dialog', () => {
  test('after 2 s it has no buttons yet', async () => {
    await renderSlowCall(2_000);

    expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('Retry sends the call again and keeps the dialog open', async () => {
    const { backend } = await renderSlowCall(15_000);

    await pressControl('Retry');

    expect(backend.getRequests('GET /matches')).toHaveLength(2);
    expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
  });

  test('Cancel closes it', async () => {
    await renderSlowCall(15_000);

    await pressControl('Cancel');

    expect(screen.queryByText(WAITING_TITLE)).toBeNull();
  });
});

test('the offline banner counts the queued swipes', async () => {
  const app = await renderWithApp(<OfflineBanner />);
  expect(screen.queryByText(/offline/)).toBeNull();

  await act(async () => {
    await setOnline(app, false);
    ['A', 'B', 'C'].forEach(toId => app.store.dispatch(swipeProfile({ toId, decision: 'pass' })));
  });

  expect(screen.getByText("You're offline. 3 swipes will be sent later.")).toBeOnTheScreen();
});

test('tapping the match notice opens the chat', async () => {
  const onOpenChat = jest.fn();
  const { services } = await renderWithApp(
    <>
      <MatchNotice onOpenChat={onOpenChat} />
      <ToastHost />
    </>,
  );
  act(() => services.socketServer.sendFrame({ type: 'match.new', data: buildMatch() }));

  await pressControl('New match with Northlight Ventures');

  expect(onOpenChat).toHaveBeenCalledWith(MATCH_ID);
});
