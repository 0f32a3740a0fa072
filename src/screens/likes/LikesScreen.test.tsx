import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend, failRequest, servePages } from '../../../test/fakeBackend';
import { buildSuggestions } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { ToastHost } from '../../components/ToastHost';
import { LikesScreen } from './LikesScreen';

function renderLikes() {
  const backend = createFakeBackend();
  const suggestions = buildSuggestions(['A', 'B']);
  backend.on('GET /likes', servePages('suggestions', suggestions, { totalCount: 2 }));
  return renderWithApp(
    <>
      <LikesScreen navigation={{ goBack: jest.fn() }} />
      <ToastHost />
    </>,
    { backend },
  );
}

beforeEach(() => jest.useFakeTimers());

test('the second press of a double tap does not like the next row', async () => {
  const { backend } = await renderLikes();

  await pressControl('Like A');
  await pressControl('Like B');

  expect(backend.getRequests('POST /swipes').map(({ body }) => body.toId)).toEqual(['A']);
});

test('a failed pull to refresh names the cause', async () => {
  const { backend } = await renderLikes();
  backend.on('GET /likes', failRequest('timeout'));

  await act(() => screen.UNSAFE_getByType(FlashList).props.onRefresh());

  expect(screen.getByText(/didn't answer in time/)).toBeOnTheScreen();
});
