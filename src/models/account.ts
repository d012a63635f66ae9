/** The account's token is in the keychain. */
export interface Account {
  userId: string;
  email: string;
  /** False once the session has expired, until the user signs in again. */
  signedIn: boolean;
}
