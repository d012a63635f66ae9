// Registers the test login on a running dev server. Running it again changes nothing.
import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import process from 'node:process';

import axios from 'axios';

const TEST_LOGIN = { email: 'test@example.com', password: 'tallyline-test' };
const ENVIRONMENT_PATH = join(import.meta.dirname, 'server.env');
const CERTIFICATE_PATH = join(import.meta.dirname, '../server/.dev/certificate.pem');

async function registerTestLogin(serverUrl) {
  const client = axios.create({
    baseURL: serverUrl,
    httpsAgent: new Agent({ ca: readFileSync(CERTIFICATE_PATH) }),
    proxy: false,
    timeout: 15000,
  });
  try {
    await client.post('/auth/register', TEST_LOGIN);
  } catch (error) {
    if (error.response?.data.code !== 'email_taken') {
      throw error;
    }
    // Fails if the password was reset since the registration.
    await client.post('/auth/login', TEST_LOGIN);
  }
}

process.loadEnvFile(ENVIRONMENT_PATH);
const serverUrl = `https://${process.env.LISTEN_ADDRESS}`;

try {
  await registerTestLogin(serverUrl);
  console.log(
    `Sign in to ${serverUrl} with email ${TEST_LOGIN.email} and password ${TEST_LOGIN.password}`,
  );
} catch (error) {
  const cause = error.response?.data.message ?? `${error.message}. Start the dev server first.`;
  console.error(`Cannot register ${TEST_LOGIN.email} at ${serverUrl}: ${cause}`);
  process.exitCode = 1;
}
