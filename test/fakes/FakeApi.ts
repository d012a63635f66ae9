import { v4 as createId } from 'uuid';
import type { Schemas, Workbook } from '../../src/repositories/backup/apiTypes';
import { FakeBackup, type StoredRecordSet } from './FakeBackup';

const FAKE_RESET_CODE = '12345678';
/** The content of every saved workbook. */
const FAKE_WORKBOOK_BYTES = [0x50, 0x4b, 0x03, 0x04];

export interface FakeUser {
  userId: string;
  email: string;
  password: string;
  backup: FakeBackup;
  workbooks: Workbook[];
}

export interface FakeRequest {
  /** The method and path, such as "POST /sync". */
  route: string;
  token?: string;
  body: Schemas['PasswordResetConfirmation'] & StoredRecordSet & { cursor?: string };
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

function buildError(status: number, code: Schemas['ErrorCode'], message: string): FakeResponse {
  return { status, body: { code, message } };
}

/** The server's accounts and routes. */
export class FakeApi {
  readonly usersByEmail = new Map<string, FakeUser>();
  readonly usersByToken = new Map<string | undefined, FakeUser>();

  addUser(email: string, password: string): FakeUser {
    const user = { userId: createId(), email, password, backup: new FakeBackup(), workbooks: [] };
    this.usersByEmail.set(email, user);
    return user;
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const { email, password, resetCode } = request.body;
    const user = this.usersByEmail.get(email);
    switch (request.route) {
      case 'POST /auth/register':
        return user
          ? buildError(409, 'email_taken', 'An account with this email already exists.')
          : { status: 201, body: this.createSession(this.addUser(email, password)) };
      case 'POST /auth/login':
        return user?.password === password
          ? { status: 200, body: this.createSession(user) }
          : buildError(401, 'invalid_credentials', 'The email or password is wrong.');
      case 'POST /auth/password-reset':
        return { status: 202 };
      case 'POST /auth/password-reset/confirm':
        if (!user || resetCode !== FAKE_RESET_CODE) {
          return buildError(400, 'invalid_reset_code', 'The code is wrong or has expired.');
        }
        user.password = password;
        return { status: 204 };
      default:
        return this.handleAuthenticatedRequest(request);
    }
  }

  private createSession(user: FakeUser): Schemas['Session'] {
    const token = `token-${createId()}`;
    this.usersByToken.set(token, user);
    return { token, userId: user.userId, email: user.email };
  }

  private handleAuthenticatedRequest({ route, token, body }: FakeRequest): FakeResponse {
    const user = this.usersByToken.get(token);
    if (!user || !this.usersByEmail.has(user.email)) {
      return buildError(401, 'unauthorized', 'Sign in again.');
    }
    switch (route) {
      case 'POST /auth/logout':
        this.usersByToken.delete(token);
        return { status: 204 };
      case 'DELETE /account':
        if (body.password !== user.password) {
          return buildError(403, 'wrong_password', 'The password is wrong.');
        }
        this.usersByEmail.delete(user.email);
        return { status: 204 };
      case 'PUT /data':
        return { status: 200, body: user.backup.saveData(body) };
      case 'GET /data':
        return { status: 200, body: user.backup.restoreData() };
      case 'GET /data/summary':
        return { status: 200, body: user.backup.getSummary() };
      case 'POST /sync':
        return body.cursor && user.backup.isCursorExpired(body.cursor)
          ? buildError(409, 'cursor_expired', 'The backup was replaced.')
          : { status: 200, body: user.backup.syncData(body) };
      case 'DELETE /data':
        user.backup.deleteData();
        user.workbooks = [];
        return { status: 204 };
      default:
        return handleWorkbookRequest(user, route);
    }
  }
}

function handleWorkbookRequest(user: FakeUser, route: string): FakeResponse {
  const workbook = user.workbooks.find(({ id }) => route.endsWith(id));
  switch (route) {
    case 'POST /workbooks':
      user.workbooks.unshift(buildWorkbookMetadata());
      return { status: 201, body: user.workbooks[0] };
    case 'GET /workbooks':
      return { status: 200, body: { workbooks: user.workbooks } };
    case `GET /workbooks/${workbook?.id}`:
      return { status: 200, body: Uint8Array.from(FAKE_WORKBOOK_BYTES) };
    case `DELETE /workbooks/${workbook?.id}`:
      user.workbooks = user.workbooks.filter(other => other !== workbook);
      return { status: 204 };
    default:
      return buildError(404, 'not_found', 'Not found.');
  }
}

export function buildWorkbookMetadata(overrides: Partial<Workbook> = {}): Workbook {
  return {
    id: createId(),
    name: 'Tallyline.xlsx',
    sizeBytes: FAKE_WORKBOOK_BYTES.length,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
