import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createFakeBackend,
  refuseRequest,
  serveMatches,
  servePages,
} from '../../../test/fakeBackend';
import {
  buildMatch,
  buildMatches,
  buildMessage,
  buildPartner,
  MATCH_ID,
  USER_ID,
} from '../../../test/fixtures';
import { getButton } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { advanceTime } from '../../../test/testApp';
import { chatDraftChanged } from '../../store';
import { MatchesScreen } from './MatchesScreen';

const Tabs = createBottomTabNavigator();

function renderMatches(matches, arrangeBackend = _backend => {}) {
  const backend = createFakeBackend();
  serveMatches(backend, matches);
  arrangeBackend(backend);
  return renderWithApp(
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Matches" component={MatchesScreen} />
    </Tabs.Navigator>,
    { backend },
  );
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Search matches'), text);
  await act(() => advanceTime(1_000));
}

beforeEach(() => jest.useFakeTimers());

test('without matches it says so', async () => {
  await renderMatches([]);

  expect(screen.getByText('No matches yet.')).toBeOnTheScreen();
});

test('a failed load is not an empty list', async () => {
  await renderMatches([], backend => backend.on('GET /matches', refuseRequest(500, 'internal')));

  expect(getButton('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('No matches yet.')).toBeNull();
});

test('a row has the name, the unread count and the last message', async () => {
  await renderMatches([
    buildMatch({ lastMessage: buildMessage({ sequenceNumber: 2, text: 'Hi' }), unreadCount: 2 }),
  ]);

  expect(getButton(/^Northlight Ventures, 2 unread messages, Hi, /)).toBeOnTheScreen();
});

test('a draft replaces the preview', async () => {
  const lastMessage = buildMessage({ senderId: USER_ID, text: 'Hi' });
  const { store } = await renderMatches([buildMatch({ lastMessage })]);
  expect(screen.getByText('You: Hi')).toBeOnTheScreen();

  act(() => {
    store.dispatch(chatDraftChanged({ matchId: MATCH_ID, text: 'Shall we' }));
  });

  expect(screen.getByText('Draft: Shall we')).toBeOnTheScreen();
});

test('the likes entry has the count of inbound likes', async () => {
  const page = { suggestions: [], totalCount: 7, nextCursor: null };

  await renderMatches([buildMatch()], backend => backend.on('GET /likes', page));

  expect(getButton('Likes you, 7 profiles await your answer')).toBeOnTheScreen();
});

test('a pull loads the list again', async () => {
  const { backend } = await renderMatches([buildMatch()]);
  serveMatches(backend, [buildMatch({ lastMessage: buildMessage({ text: 'Missed' }) })]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('a search ignores letter case and accents', async () => {
  const partner = buildPartner({ id: 'zurich', name: 'Zürich Angels' });
  await renderMatches([buildMatch(), buildMatch({ partner })]);

  await searchFor(' ZURI');

  expect(screen.getByText('Zürich Angels')).toBeOnTheScreen();
  expect(screen.queryByText('Northlight Ventures')).toBeNull();
});

test('a search finds a match beyond the loaded pages', async () => {
  const matches = buildMatches(2_000, { lastMessage: buildMessage() });
  const serveList = servePages('matches', matches, { badgeCount: 0 });
  const serveFound = servePages('matches', matches.slice(-1), { badgeCount: 0 });
  await renderMatches([], backend =>
    backend.on('GET /matches', request =>
      request.query.partnerName === '1999' ? serveFound(request) : serveList(request),
    ),
  );

  await searchFor('1999');

  expect(screen.getByText('Partner 1999')).toBeOnTheScreen();
});

test('of 2,000 loaded matches only those near the screen are rendered', async () => {
  await renderMatches(buildMatches(2_000, { lastMessage: buildMessage() }));

  expect(screen.getAllByText(/^Partner \d+$/).length).toBeLessThan(30);
});
