import type { Keychain } from '../../src/device/DeviceServices';

export class FakeKeychain implements Keychain {
  constructor(public token?: string) {}

  async getToken(): Promise<string | undefined> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async removeToken(): Promise<void> {
    this.token = undefined;
  }
}
