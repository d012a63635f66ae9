import Joi from 'joi';

export const MIN_PASSWORD_LENGTH = 8;

export type SignInMode = 'signIn' | 'createAccount' | 'requestReset' | 'confirmReset';
export type SignInField = 'email' | 'password' | 'resetCode' | 'serverUrl';
export type SignInValues = Record<SignInField, string>;

// email() rejects non-ASCII domains in React Native, whose URL has no Punycode.
const email = Joi.string().pattern(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);
const newPassword = Joi.string().min(MIN_PASSWORD_LENGTH);
// A query, fragment or user name would break the routes that are appended to the address.
const serverUrl = Joi.string()
  .uri({ scheme: 'https' })
  .pattern(/^https:\/\/[^/?#@][^?#@]*$/)
  .allow(Joi.ref('$defaultServerUrl'));

const SCHEMAS: Record<SignInMode, Joi.ObjectSchema> = {
  signIn: Joi.object({ serverUrl, email, password: Joi.string() }),
  createAccount: Joi.object({ serverUrl, email, password: newPassword }),
  requestReset: Joi.object({ serverUrl, email }),
  confirmReset: Joi.object({ resetCode: Joi.string().pattern(/^\d{8}$/), password: newPassword }),
};

function normalizeServerUrl(text: string): string {
  const url = text.includes('://') ? text : `https://${text}`;
  return url.replace(/^https/i, 'https').replace(/\/+$/, '');
}

/** Normalizes typed text. An empty serverUrl means defaultServerUrl. */
export function validateSignIn(mode: SignInMode, input: SignInValues, defaultServerUrl: string) {
  const values: SignInValues = {
    email: input.email.trim(),
    password: input.password,
    resetCode: input.resetCode.replace(/[\s-]/g, ''),
    serverUrl: normalizeServerUrl(input.serverUrl.trim() || defaultServerUrl),
  };
  const options = { abortEarly: false, allowUnknown: true, context: { defaultServerUrl } };
  const { error } = SCHEMAS[mode].validate(values, options);
  const invalidFields = (error?.details ?? []).map(detail => detail.path[0] as SignInField);
  return { values, invalidFields };
}
