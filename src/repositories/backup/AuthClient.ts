import type { AxiosInstance } from 'axios';
import type { Schemas } from './apiTypes';
import { isSession, parseResponse } from './responseParsers';
import { sendRequest } from './sendRequest';

/** The routes that need no token. Each method rejects with a BackupError. */
export class AuthClient {
  constructor(private readonly http: AxiosInstance) {}

  async register(data: Schemas['RegisterRequest']): Promise<Schemas['Session']> {
    return parseResponse(await this.post('/auth/register', data), isSession);
  }

  async login(data: Schemas['LoginRequest']): Promise<Schemas['Session']> {
    return parseResponse(await this.post('/auth/login', data), isSession);
  }

  async requestPasswordReset(data: Schemas['PasswordResetRequest']): Promise<void> {
    await this.post('/auth/password-reset', data);
  }

  async confirmPasswordReset(data: Schemas['PasswordResetConfirmation']): Promise<void> {
    await this.post('/auth/password-reset/confirm', data);
  }

  private post(url: string, data: object): Promise<unknown> {
    return sendRequest(this.http, { method: 'post', url, data });
  }
}
