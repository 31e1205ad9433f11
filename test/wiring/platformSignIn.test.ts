import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { askApple, askGoogle } from '@/services/adapters/oauth';
import { createPlatformSignIn } from '@/services/adapters/platformSignIn';
import { readSettings } from '@/services/adapters/settings';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'from-google' })),
}));

const RELAY = 'https://functions.twinbell.example/appleRelay';
const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const asked = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

const browserAnswers = (params) =>
  openAuthSessionAsync.mockImplementation(async (_url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${new URLSearchParams({ state: asked().state, ...params })}`,
  }));

test('only a configured provider is offered', () => {
  expect(createPlatformSignIn(readSettings()).providers).toEqual([]);
  const { providers } = createPlatformSignIn({ ...readSettings(), googleClientIds: { ios: 'id' } });
  expect(providers).toEqual(Platform.OS === 'ios' ? ['google'] : []);
});

test('Google is asked with PKCE, and its code is exchanged for an ID token', async () => {
  browserAnswers({ code: 'code' });
  expect(await askGoogle('client')).toEqual({ method: 'google', idToken: 'from-google' });
  const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect(asked()).toMatchObject({
    redirect_uri: 'app.twinbell:/oauthredirect',
    code_challenge: sha256(extraParams.code_verifier, 'base64url'),
  });
});

test('Apple gets the hash of the nonce, and Firebase the nonce itself', async () => {
  browserAnswers({ code: 'code', id_token: 'token', user: '{"name":{"firstName":"Ada"}}' });
  const credential = await askApple('service', RELAY);
  expect(credential).toMatchObject({
    idToken: 'token',
    authorizationCode: 'code',
    displayName: 'Ada',
  });
  expect(asked()).toMatchObject({
    redirect_uri: RELAY,
    response_mode: 'form_post',
    nonce: sha256(credential.rawNonce, 'hex'),
  });
});

test('a cancel gives no credential, and an answer to another request is refused', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await askGoogle('client')).toBeNull();
  browserAnswers({ error: 'user_cancelled_authorize' });
  expect(await askApple('service', RELAY)).toBeNull();
  browserAnswers({ id_token: 'token', state: 'not ours' });
  await expect(askApple('service', RELAY)).rejects.toMatchObject({ code: 'state_mismatch' });
});
