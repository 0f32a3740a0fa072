import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeBackend, failRequest, refuseRequest } from '../../../test/fakeBackend';
import { fillInput, pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { selectAppPhase } from '../../store';
import { sessionExpired } from '../../store/events';
import { LogInScreen } from './LogInScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator();

function renderAuth(initialRouteName, backend = createFakeBackend()) {
  return renderWithApp(
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="LogIn" component={LogInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="Legal">
        {({ route }) => <Text>{route.params.document}</Text>}
      </Stack.Screen>
    </Stack.Navigator>,
    { backend, isSignedIn: false },
  );
}

async function submitCredentials(buttonName, password = 'correct horse') {
  await fillInput('E-mail', 'founder@example.com');
  await fillInput('Password', password);
  await pressControl(buttonName);
}

describe('Welcome', () => {
  test('explains a forced log-out', async () => {
    const { store } = await renderAuth('Welcome');
    expect(screen.queryByText(/Your session has ended/)).toBeNull();
    await act(async () => store.dispatch(sessionExpired()));
    expect(screen.getByText(/Your session has ended/)).toBeVisible();
  });

  test('lets the footer log in', async () => {
    const credentials = { email: 'founder@example.com', password: 'correct horse' };
    const renderFooter = logIn => (
      <Text role="button" onPress={() => logIn(credentials)}>
        Footer
      </Text>
    );
    const { store } = await renderWithApp(<WelcomeScreen renderFooter={renderFooter} />, {
      isSignedIn: false,
    });
    await pressControl('Footer');
    expect(selectAppPhase(store.getState())).toBe('ready');
  });
});

describe('Sign up', () => {
  test('leads to setup', async () => {
    const { store, backend } = await renderAuth('SignUp');
    backend.on('GET /profile', refuseRequest(404, 'not_found'));
    await submitCredentials('Create account');
    expect(selectAppPhase(store.getState())).toBe('setup');
  });

  test('names the byte limit of a password without calling the server', async () => {
    const { backend } = await renderAuth('SignUp');
    await submitCredentials('Create account', 'ü'.repeat(37));
    expect(screen.getByText(/at most 72 bytes/)).toBeVisible();
    expect(backend.getRequests('POST /auth/signup')).toEqual([]);
  });

  test('carries a taken address over to Log in', async () => {
    const { backend } = await renderAuth('SignUp');
    backend.on('POST /auth/signup', refuseRequest(409, 'email_taken'));
    await submitCredentials('Create account');
    expect(screen.getByText('This e-mail address already has an account.')).toBeVisible();
    await pressControl('I already have an account');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('founder@example.com');
  });

  test("shows the server's field error", async () => {
    const { backend } = await renderAuth('SignUp');
    backend.on(
      'POST /auth/signup',
      refuseRequest(400, 'validation_failed', { fields: { email: 'invalid' } }),
    );
    await submitCredentials('Create account');
    expect(screen.getByText("This isn't valid.")).toBeVisible();
  });

  test('reveals the password on request', async () => {
    await renderAuth('SignUp');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressControl('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('links to the privacy notice', async () => {
    await renderAuth('SignUp');
    await pressControl('Privacy notice', 'link');
    expect(screen.getByText('privacy')).toBeVisible();
  });
});

describe('Log in', () => {
  test('reports wrong credentials', async () => {
    const { backend } = await renderAuth('LogIn');
    backend.on('POST /auth/login', refuseRequest(401, 'invalid_credentials'));
    await submitCredentials('Log in');
    expect(screen.getByText("That e-mail address and password don't match.")).toBeVisible();
  });

  test('keeps the input after a timeout', async () => {
    const { backend } = await renderAuth('LogIn');
    backend.on('POST /auth/login', failRequest('timeout'));
    await submitCredentials('Log in');
    expect(screen.getByText(/didn't answer in time/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });
});

describe('Password reset', () => {
  async function requestCode() {
    await fillInput('E-mail', 'founder@example.com');
    await pressControl('Send code');
  }

  test('stays on the request when the server cannot send mail', async () => {
    const { backend } = await renderAuth('ResetPassword');
    backend.on('POST /auth/password-reset', refuseRequest(503, 'mail_unavailable'));
    await requestCode();
    expect(screen.getByText(/can't send e-mail/)).toBeVisible();
    expect(screen.queryByLabelText('Code')).toBeNull();
  });

  test('reports a wrong code', async () => {
    const { backend } = await renderAuth('ResetPassword');
    backend.on('POST /auth/password-reset/confirm', refuseRequest(400, 'invalid_code'));
    await requestCode();
    await fillInput('Code', '123456');
    await fillInput('New password', 'correct horse');
    await pressControl('Save and log in');
    expect(screen.getByText('That code is wrong or has expired.')).toBeVisible();
  });

  test('sends a new code to the same address', async () => {
    const { backend } = await renderAuth('ResetPassword');
    await requestCode();
    await pressControl('Send a new code');
    const emails = backend.getRequests('POST /auth/password-reset').map(({ body }) => body.email);
    expect(emails).toEqual(['founder@example.com', 'founder@example.com']);
  });
});
