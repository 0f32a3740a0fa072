import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeBackend, refuseRequest } from '../../../test/fakeBackend';
import { fillInput, pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { flushPromises } from '../../../test/testApp';
import { selectAppPhase, selectProfileDraft } from '../../store';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { RoleChoiceScreen } from './RoleChoiceScreen';

const Stack = createNativeStackNavigator();

async function renderSetup(kindLabel) {
  const backend = createFakeBackend();
  backend.on('GET /profile', refuseRequest(404, 'not_found'));
  backend.on('POST /media', () => {
    const id = `upload-${backend.getRequests('POST /media').length}`;
    return { id, url: `/media/${id}` };
  });
  const app = await renderWithApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>,
    { backend },
  );
  await pressControl(kindLabel, 'radio');
  await pressControl('Continue');
  return app;
}

async function renderDetails(kindLabel) {
  const app = await renderSetup(kindLabel);
  await fillInput('Name', 'Gridwise');
  await pressControl('Fintech', 'checkbox');
  await pressControl('Next');
  return app;
}

function getDraftValues(store) {
  return selectProfileDraft(store.getState()).values;
}

describe('basics', () => {
  test('Next names every missing field', async () => {
    await renderSetup('Startup');
    await pressControl('Next');
    expect(screen.getByText('Fill this in.')).toBeVisible();
    expect(screen.getByText('Choose at least one.')).toBeVisible();
  });

  test('a tagline of 91 emoji is too long, and one of 90 is not', async () => {
    await renderSetup('Startup');
    await fillInput('Tagline', '🚀'.repeat(91));
    expect(screen.getByText('Use at most 90 characters.')).toBeVisible();
    await fillInput('Tagline', '🚀'.repeat(90));
    expect(screen.queryByText('Use at most 90 characters.')).toBeNull();
    expect(screen.getByText('90 / 90')).toBeVisible();
  });

  test("Locate me keeps the city's coordinates, not the device's", async () => {
    const { services, store } = await renderSetup('Startup');
    const coordinates = { lat: 48.1603, lng: 11.5211 };
    services.location.getCoarseLocation.mockResolvedValue({ status: 'located', coordinates });
    await pressControl('Locate me');
    expect(getDraftValues(store).city).toEqual({
      name: 'Munich',
      countryCode: 'DE',
      lat: 48.14,
      lng: 11.58,
    });
  });

  test('a denied location links to the settings', async () => {
    const { services } = await renderSetup('Startup');
    services.location.getCoarseLocation.mockResolvedValue({ status: 'denied' });
    await pressControl('Locate me');
    await pressControl('Open settings');
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test('changing the role keeps what was typed', async () => {
    await renderSetup('Startup');
    await fillInput('Name', 'Gridwise');
    await pressControl('Back');
    await pressControl('Corporate', 'radio');
    await pressControl('Continue');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gridwise');
    expect(screen.getByRole('switch', { name: 'Open to all industries' })).toBeVisible();
  });

  test('logging out with a draft asks first', async () => {
    const { store } = await renderSetup('Startup');
    await pressControl('Back');
    await pressControl('Log out');
    expect(screen.getByText(/unfinished profile will be erased/)).toBeVisible();
    expect(selectAppPhase(store.getState())).toBe('setup');
  });
});

describe('details', () => {
  test('a step opens without errors, also while the first field is typed', async () => {
    await renderDetails('Startup');
    fireEvent.changeText(screen.getByLabelText('Funding sought'), '1.5');
    await act(flushPromises);
    expect(screen.queryByText(/Enter whole euros|Choose your stage/)).toBeNull();
  });

  test('going back shows the first step with its values', async () => {
    await renderDetails('Startup');
    await pressControl('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gridwise');
  });

  test('an amount is written out when its field is left', async () => {
    await renderDetails('Startup');
    await fillInput('Funding sought', '1,5 Mio');
    expect(screen.getByLabelText('Funding sought')).toHaveDisplayValue('1,500,000');
  });

  test('lowering the minimum clears the error of the maximum', async () => {
    await renderDetails('Investor');
    await fillInput('Minimum in euros', '500k');
    await fillInput('Maximum in euros', '100k');
    expect(screen.getByText("The maximum can't be below the minimum.")).toBeVisible();
    await fillInput('Minimum in euros', '100k');
    expect(screen.queryByText("The maximum can't be below the minimum.")).toBeNull();
  });

  test('removing a founder keeps the other one', async () => {
    const { store } = await renderDetails('Startup');
    await fillInput('Full name', 'Mara Lindt');
    await pressControl('Add a founder');
    const secondFounder = within(screen.getByLabelText('Founder 2'));
    fireEvent.changeText(secondFounder.getByLabelText('Full name'), 'Jonas Reuter');
    await pressControl('Remove founder 1');
    expect(getDraftValues(store).startup.founders).toEqual([
      { name: 'Jonas Reuter', role: '', bio: '' },
    ]);
  });
});
