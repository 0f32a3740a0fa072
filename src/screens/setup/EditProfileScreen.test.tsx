import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import {
  createFakeBackend,
  failRequest,
  neverRespond,
  refuseRequest,
} from '../../../test/fakeBackend';
import { buildOwnProfile } from '../../../test/fixtures';
import { fillInput, pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { flushPromises } from '../../../test/testApp';
import { Button } from '../../components/Button';
import { toProfileInput } from '../../store';
import { EditProfileScreen } from './EditProfileScreen';

const Stack = createNativeStackNavigator();
const PICKED = { status: 'picked', images: [{ uri: 'file:///a.jpg', mimeType: 'image/jpeg' }] };

function HomeScreen() {
  const navigation = useNavigation();
  return <Button label="Open" onPress={() => navigation.navigate('EditProfile')} />;
}

async function renderEditor(stepLabel, profile = buildOwnProfile()) {
  const backend = createFakeBackend();
  backend.on('GET /profile', profile);
  const app = await renderWithApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    </Stack.Navigator>,
    { backend },
  );
  await pressControl('Open');
  await pressControl(stepLabel, 'radio');
  return app;
}

async function saveProfile(backend) {
  await pressControl('Save');
  return backend.getRequests('PUT /profile').at(-1)?.body;
}

describe('saving', () => {
  test('an unchanged form sends the profile back as it is, paused status included', async () => {
    const profile = buildOwnProfile({ status: 'paused' });
    const { backend } = await renderEditor('Details', profile);
    expect(await saveProfile(backend)).toEqual(toProfileInput(profile));
  });

  test('a saved edit closes the screen without a question', async () => {
    const { backend } = await renderEditor('Basics');
    await fillInput('Name', 'Voltfield Energy');
    expect(await saveProfile(backend)).toMatchObject({ name: 'Voltfield Energy' });
    expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
  });

  test('an error on another step opens that step', async () => {
    const { backend } = await renderEditor('Details');
    await fillInput('Funding sought', '');
    await pressControl('Basics', 'radio');
    expect(await saveProfile(backend)).toBeUndefined();
    expect(screen.getByText('Enter an amount.')).toBeVisible();
  });

  test("the server's field error opens its step", async () => {
    const { backend } = await renderEditor('Images');
    backend.on(
      'PUT /profile',
      refuseRequest(400, 'validation_failed', { fields: { website: 'invalid' } }),
    );
    await pressControl('Save');
    expect(screen.getByLabelText('Website')).toBeVisible();
    expect(screen.getByText("This isn't valid.")).toBeVisible();
  });

  test('a failed save keeps the edit', async () => {
    const { backend } = await renderEditor('Basics');
    backend.on('PUT /profile', failRequest('timeout'));
    await fillInput('Name', 'Voltfield Energy');
    await pressControl('Save');
    expect(screen.getByText(/didn't answer in time/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Voltfield Energy');
  });
});

describe('leaving', () => {
  test('without edits it does not ask', async () => {
    await renderEditor('Details');
    await pressControl('Images', 'radio');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
  });

  test('Keep editing keeps the edit', async () => {
    await renderEditor('Basics');
    await fillInput('Name', 'Voltfield Energy');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Voltfield Energy');
  });

  test('Discard closes the screen', async () => {
    await renderEditor('Images');
    await pressControl('Remove photo 1');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
  });
});

describe('images', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function pickImage(services, buttonName, result = PICKED) {
    services.images.pickImages.mockResolvedValue(result);
    await pressControl(buttonName);
    await pressControl('Choose from gallery');
    await act(() => jest.advanceTimersByTimeAsync(500));
    if (Platform.OS === 'ios') {
      act(() => screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss());
    }
    await act(flushPromises);
  }

  test('the picker is limited to the free slots', async () => {
    const { services } = await renderEditor('Images');
    await pickImage(services, 'Add photos');
    expect(services.images.pickImages.mock.calls).toEqual([['gallery', 5]]);
  });

  test('a new photo can become the lead', async () => {
    const { services, backend } = await renderEditor('Images');
    await pickImage(services, 'Add photos');
    await pressControl('Make photo 2 the lead');
    expect((await saveProfile(backend)).photoUrls).toEqual(['/media/upload-1', '/media/photo-1']);
  });

  test('a new logo replaces the old one as the only photo', async () => {
    const profile = buildOwnProfile({ photoUrls: ['/media/logo-1'] });
    const { services, backend } = await renderEditor('Images', profile);
    await pickImage(services, 'Change logo');
    expect(await saveProfile(backend)).toMatchObject({
      logoUrl: '/media/upload-1',
      photoUrls: ['/media/upload-1'],
    });
  });

  test('only an upload that no profile references is deleted', async () => {
    const { services, backend } = await renderEditor('Images');
    await pickImage(services, 'Add photos');
    await pressControl('Remove photo 2');
    await pressControl('Remove photo 1');
    const routes = backend.getRequests('DELETE /media/:id').map(({ route }) => route);
    expect(routes).toEqual(['DELETE /media/upload-1']);
  });

  test('saving waits for a running upload, which shows its progress', async () => {
    const { services, backend } = await renderEditor('Images');
    backend.on('POST /media', neverRespond);
    await pickImage(services, 'Add photos');
    const [{ config }] = backend.getRequests('POST /media');
    act(() => config.onUploadProgress({ loaded: 40, total: 100, progress: 0.4 }));
    expect(screen.getByLabelText('Uploading Photo 2')).toHaveAccessibilityValue({ now: 40 });
    expect(screen.getByRole('button', { name: 'Uploading…' })).toBeDisabled();
  });

  test('a failed upload blocks saving', async () => {
    const { services, backend } = await renderEditor('Images');
    backend.on('POST /media', failRequest('timeout'));
    await pickImage(services, 'Add photos');
    expect(await saveProfile(backend)).toBeUndefined();
    expect(screen.getByText("One photo didn't upload. It's still on your phone.")).toBeVisible();
  });

  test('Retry asks again for a file that was purged', async () => {
    const { services, backend } = await renderEditor('Images');
    backend.on('POST /media', failRequest('timeout'));
    await pickImage(services, 'Add photos');
    services.images.compressImage.mockResolvedValue({ status: 'unreadable' });
    await pressControl('Retry uploading Photo 2');
    expect(screen.getByText(/couldn't read that image/)).toBeVisible();
    expect(screen.getByText('1 of 6')).toBeVisible();
  });

  test('a file that the server refuses is removed with the cause', async () => {
    const { services, backend } = await renderEditor('Images');
    backend.on('POST /media', refuseRequest(400, 'invalid_image'));
    await pickImage(services, 'Add photos');
    expect(screen.getByText("That file isn't an image we can read.")).toBeVisible();
    expect(screen.getByText('1 of 6')).toBeVisible();
  });

  test('an unreadable logo leaves the old one in place', async () => {
    const { services, backend } = await renderEditor('Images');
    services.images.compressImage.mockResolvedValue({ status: 'unreadable' });
    await pickImage(services, 'Change logo');
    expect((await saveProfile(backend)).logoUrl).toBe('/media/logo-1');
  });
});
