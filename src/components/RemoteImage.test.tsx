import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Text } from 'react-native';
import { renderWithApp } from '../../test/render';
import { flushPromises } from '../../test/testApp';
import { RemoteImage } from './RemoteImage';

async function renderImage() {
  const { services } = await renderWithApp(
    <RemoteImage path="/media/logo" size="thumbnail" fallback={<Text>GW</Text>} />,
  );
  return services.connectivity;
}

function setOnline(connectivity, isOnline) {
  return act(async () => {
    connectivity.setOnline(isOnline);
    await flushPromises();
  });
}

test('an image that fails online keeps its fallback', async () => {
  await renderImage();

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('GW')).toBeOnTheScreen();
});

test('an image that failed offline loads again on reconnect', async () => {
  const connectivity = await renderImage();
  await setOnline(connectivity, false);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  await setOnline(connectivity, true);

  expect(screen.queryByText('GW')).toBeNull();
});
