import { act, screen, userEvent } from '@testing-library/react-native';
import { FAKE_CREDENTIALS } from '../../../test/fakes/FakeServer';
import { openScreen, renderApp } from '../../../test/renderApp';
import { pressButtons } from '../../../test/renderSignedInApp';

const { email, password } = FAKE_CREDENTIALS;
let server, services;

beforeEach(async () => {
  ({ server, services } = await renderApp());
  await openScreen('Account');
  await pressButtons('Sign in or create account');
});

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
}

function expectSignedInAs(expectedEmail) {
  expect(screen.getByText(expectedEmail)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
}

describe('signing in', () => {
  it('returns to Account & Backup', async () => {
    await fillFields({ Email: ` ${email} `, Password: password });
    await pressButtons('Sign in');

    expectSignedInAs(email);
  });

  it('shows the refusal of a wrong password', async () => {
    await fillFields({ Email: email, Password: 'wrong' });
    await pressButtons('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('The email or password is wrong.');
  });

  it('names each empty field and sends nothing', async () => {
    await pressButtons('Sign in');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('is disabled while offline', async () => {
    await act(async () => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Offline' })).toBeDisabled();
  });
});

it('shows the password on request', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButtons('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

describe('the server address', () => {
  async function signInAt(serverUrl) {
    await pressButtons('Server address');
    await fillFields({ Email: email, Password: password, 'Server address': serverUrl });
    await pressButtons('Sign in');
  }

  it('must be https', async () => {
    await signInAt('http://backup.test');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an https address/);
  });

  it('replaces the default address', async () => {
    await signInAt('other.test');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t reach the server/);
    expect(server.requests).toEqual([]);
  });
});

describe('creating an account', () => {
  beforeEach(() => userEvent.press(screen.getByRole('radio', { name: 'Create account' })));

  it('asks the password manager for a new password', () => {
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  });

  it('signs in', async () => {
    await fillFields({ Email: 'new@example.com', Password: password });
    await pressButtons('Create account');

    expectSignedInAs('new@example.com');
  });

  it('refuses an email that has an account', async () => {
    await fillFields({ Email: email, Password: password });
    await pressButtons('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
  });
});

describe('a forgotten password', () => {
  async function resetWithCode(resetCode) {
    await fillFields({ Email: email });
    await pressButtons('Forgot password?', 'Send code');
    await fillFields({ 'Code from the email': resetCode, 'New password': 'new-password' });
    await pressButtons('Change password');
  }

  it('is replaced with the mailed code', async () => {
    await resetWithCode('1234 5678');

    expect(server.user.password).toBe('new-password');
    expectSignedInAs(email);
  });

  it('is not replaced with a wrong code', async () => {
    await resetWithCode('00000000');

    expect(screen.getByRole('alert')).toHaveTextContent('The code is wrong or has expired.');
  });
});
