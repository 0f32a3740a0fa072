import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend, refuseRequest } from '../../../test/fakeBackend';
import { buildAccount, buildOwnProfile } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { ToastHost } from '../../components/ToastHost';
import { VerifyEmailScreen } from './VerifyEmailScreen';

beforeEach(() => jest.useFakeTimers());

function renderScreen(backend = createFakeBackend()) {
  return renderWithApp(
    <>
      <VerifyEmailScreen />
      <ToastHost />
    </>,
    { backend },
  );
}

async function submitCode(code) {
  await pressControl('Send code');
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await pressControl('Verify');
}

test('a right code shows the badge that the profile gains', async () => {
  const { backend } = await renderScreen();
  backend.on(
    'GET /profile',
    buildOwnProfile({ website: 'https://example.com', verifiedDomain: 'example.com' }),
  );

  await submitCode('123 456');

  expect(screen.getByText('Verified example.com')).toBeOnTheScreen();
});

test('a wrong code is reported at the field', async () => {
  const { backend } = await renderScreen();
  backend.on('POST /account/email-verification/confirm', refuseRequest(400, 'invalid_code'));

  await submitCode('123456');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('no code is asked for when the mail could not be sent', async () => {
  const { backend } = await renderScreen();
  backend.on('POST /account/email-verification', refuseRequest(503, 'mail_unavailable'));

  await pressControl('Send code');

  expect(screen.getByText(/can't send e-mail/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test.each([
  [null, /Add your website/],
  ['https://www.voltfield.example/team', /the domain of your website, voltfield\.example\./],
])('with the website %s, a verified member learns why there is no badge', async (website, text) => {
  const backend = createFakeBackend();
  backend.on('GET /account', buildAccount({ isEmailVerified: true }));
  backend.on('GET /profile', buildOwnProfile({ website }));

  await renderScreen(backend);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
