import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('./connectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./images', () => ({}));
jest.mock('./location', () => ({}));
jest.mock('./tokenStore', () => ({ createTokenStore: jest.fn() }));

const services = createNativeServices({ apiUrl: 'https://api.example.com' });

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['en-DE', 'de-DE'], 'en'],
  [['fr-CH', 'de-CH'], 'de'],
  [['fr-FR'], 'en'],
])('the device languages %j select %s', (languageTags, language) => {
  getLocales.mockReturnValue(languageTags.map(languageTag => ({ languageTag })));

  expect(services.system.getDeviceLanguage()).toBe(language);
});

test.each([
  ['playThreshold', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s', (method, feedbackType) => {
  services.haptics[method]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});

describe('openSocket', () => {
  const SOCKET_URL = 'wss://api.example.com/ws';

  beforeEach(() => {
    global.WebSocket = jest.fn();
  });

  test('sends the access token in the Authorization header', () => {
    services.openSocket(SOCKET_URL, 'token', {});

    expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, null, {
      headers: { Authorization: 'Bearer token' },
    });
  });

  test.each([
    [{ code: 4401 }, 4401],
    [{}, 1006],
  ])('reports the close event %j with code %i', (event, code) => {
    const onClose = jest.fn();
    services.openSocket(SOCKET_URL, 'token', { onClose });

    WebSocket.mock.instances[0].onclose(event);

    expect(onClose).toHaveBeenCalledWith(code);
  });
});
