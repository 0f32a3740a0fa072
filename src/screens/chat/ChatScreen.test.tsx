import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { createFakeBackend, refuseRequest, serveMatches } from '../../../test/fakeBackend';
import {
  buildMatch,
  buildMessage,
  buildMessages,
  buildPartner,
  buildSuggestion,
  MATCH_ID,
  PARTNER_ID,
} from '../../../test/fixtures';
import { getButton } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { advanceTime, PERSISTENCE_DELAY_MS } from '../../../test/testApp';
import { ToastHost } from '../../components/ToastHost';
import { ChatScreen } from './ChatScreen';

const Stack = createNativeStackNavigator();

function Home({ navigation }) {
  return <Text onPress={() => navigation.navigate('Chat', { matchId: MATCH_ID })}>Open chat</Text>;
}

function ProfileDetail({ route }) {
  return <Text>{JSON.stringify(route.params)}</Text>;
}

function createBackend(messages, matchOverrides = {}) {
  const backend = createFakeBackend();
  const match = buildMatch({ lastMessage: messages.at(-1) ?? null, ...matchOverrides });
  serveMatches(backend, [match], messages);
  backend.on('GET /profiles/:id', buildSuggestion());
  return backend;
}

async function openChat(backend = createBackend([])) {
  const app = await renderWithApp(
    <>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="ProfileDetail" component={ProfileDetail} />
      </Stack.Navigator>
      <ToastHost />
    </>,
    { backend },
  );
  await pressElement(screen.getByText('Open chat'));
  return app.services.socketServer;
}

async function pressElement(element) {
  fireEvent.press(element);
  await act(() => advanceTime(PERSISTENCE_DELAY_MS));
}

const typeMessage = text => fireEvent.changeText(screen.getByLabelText('Message'), text);

function getReadNumbers(server) {
  const reads = server.receivedFrames.filter(({ type }) => type === 'message.read');
  return reads.map(({ data }) => data.sequenceNumber);
}

beforeEach(() => jest.useFakeTimers());

test('an empty chat shows what the two have in common', async () => {
  await openChat();

  ['Climate', 'Energy', 'Seed'].forEach(label => expect(screen.getByText(label)).toBeOnTheScreen());
});

test('a message shows "sending" until its ack', async () => {
  const server = await openChat();
  typeMessage('  Hello\n');
  await pressElement(getButton('Send'));
  expect(screen.getByText('sending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  const [{ data }] = server.receivedFrames;
  const ack = { clientId: data.clientId, id: 'message-1', sequenceNumber: 1 };
  act(() => server.sendFrame({ type: 'message.ack', data: ack }));

  expect(data.text).toBe('Hello');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('tapping a failed message sends it again', async () => {
  const server = await openChat();
  typeMessage('Hello');
  await pressElement(getButton('Send'));
  const [{ data }] = server.receivedFrames;
  const rejection = { clientId: data.clientId, code: 'unavailable' };
  act(() => server.sendFrame({ type: 'message.rejected', data: rejection }));

  await pressElement(getButton('Hello, failed – tap to retry'));

  expect(server.receivedFrames.map(frame => frame.data)).toEqual([data, data]);
});

test('2,000 emoji can be sent, and 2,001 cannot', async () => {
  await openChat();

  typeMessage('🚀'.repeat(2_000));
  expect(getButton('Send')).toBeEnabled();

  typeMessage('🚀'.repeat(2_001));
  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
});

test('a message stays unread until the list is scrolled to it', async () => {
  const server = await openChat(createBackend(buildMessages(1, 3), { unreadCount: 3 }));
  const scrollTo = y =>
    act(() =>
      screen.UNSAFE_getByType(FlashList).props.onScroll({
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 2_000 },
          layoutMeasurement: { height: 500 },
        },
      }),
    );
  scrollTo(0);

  act(() => server.sendFrame({ type: 'message.new', data: buildMessage({ sequenceNumber: 4 }) }));
  expect(getReadNumbers(server)).toEqual([3]);

  scrollTo(1_500);
  expect(getReadNumbers(server)).toEqual([3, 4]);
});

test('a link opens in the browser', async () => {
  await openChat(createBackend([buildMessage({ text: 'Deck: Https://example.com/Deck.' })]));
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);

  await pressElement(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/Deck');
});

test('the header of a paused partner opens the profile as seen from a chat', async () => {
  await openChat(createBackend([], { partner: buildPartner({ status: 'paused' }) }));

  await pressElement(getButton('Open the profile of Northlight Ventures'));

  const expectedParams = JSON.stringify({ profileId: PARTNER_ID, source: 'chat' });
  expect(screen.getByText(expectedParams)).toBeOnTheScreen();
});

test('the chat becomes read-only when the partner deletes the account', async () => {
  const server = await openChat(createBackend(buildMessages(1, 1)));
  const partner = buildPartner({ name: '', logoUrl: null, status: 'deleted' });

  act(() => server.sendFrame({ type: 'match.updated', data: buildMatch({ partner }) }));

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getByText('m1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test("the partner's unmatch closes the chat with a notice", async () => {
  const server = await openChat(createBackend(buildMessages(1, 1)));

  act(() => server.sendFrame({ type: 'match.unmatched', data: { matchId: MATCH_ID } }));

  expect(screen.getByText('This match has ended.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

test('a failed load is not an empty chat', async () => {
  const backend = createBackend(buildMessages(1, 1));
  backend.on('GET /matches/:matchId/messages', refuseRequest(500, 'internal'));

  await openChat(backend);

  expect(getButton('Try again')).toBeOnTheScreen();
});
