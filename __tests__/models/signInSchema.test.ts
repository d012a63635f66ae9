import { validateSignIn } from '../../src/models/signInSchema';

const DEFAULT_SERVER_URL = 'http://localhost:5173/api';
const VALID_INPUT = {
  email: 'user@example.com',
  password: '12345678',
  resetCode: '',
  serverUrl: '',
};

function validateInput(mode, input) {
  return validateSignIn(mode, { ...VALID_INPUT, ...input }, DEFAULT_SERVER_URL);
}

it.each([
  ['', DEFAULT_SERVER_URL],
  ['backup.example.com', 'https://backup.example.com'],
  [' HTTPS://backup.example.com:8443/tallyline/ ', 'https://backup.example.com:8443/tallyline'],
])('reads the server address "%s" as %s', (serverUrl, expectedUrl) => {
  expect(validateInput('signIn', { serverUrl })).toMatchObject({
    values: { serverUrl: expectedUrl },
    invalidFields: [],
  });
});

it.each([
  'http://backup.example.com',
  'ftp://backup.example.com',
  'https://',
  'my server',
  'https://user@backup.example.com',
  'https://backup.example.com?page=1',
])('rejects the server address "%s"', serverUrl => {
  expect(validateInput('signIn', { serverUrl }).invalidFields).toContain('serverUrl');
});

it('keeps the spaces around a password', () => {
  expect(validateInput('signIn', { password: ' secret ' }).values.password).toBe(' secret ');
});

it('requires 8 characters only of a new password', () => {
  expect(validateInput('signIn', { password: 'short' }).invalidFields).toEqual([]);
  expect(validateInput('createAccount', { password: 'short' }).invalidFields).toEqual(['password']);
});

it('needs no password to request a reset code', () => {
  expect(validateInput('requestReset', { password: '' }).invalidFields).toEqual([]);
});

it.each(['user', 'user@example', 'a user@example.com'])('rejects the email "%s"', email => {
  expect(validateInput('signIn', { email }).invalidFields).toEqual(['email']);
});
