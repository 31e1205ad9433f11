import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import * as z from 'zod/mini';
import type { ProviderCredential } from '../identity';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const APPLE = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const APPLE_RETURN_URL = 'twinbell://apple-sign-in';
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

/** Null when the user backed out. */
function paramsOf(result: AuthSessionResult): Record<string, string> | null {
  if (result.type === 'success') return result.params;
  if (result.type === 'error' && !DECLINED.includes(result.params.error ?? '')) throw result.error;
  return null;
}

export async function askGoogle(clientId: string): Promise<ProviderCredential | null> {
  const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  const scopes = ['openid', 'email', 'profile'];
  const request = new AuthRequest({ clientId, redirectUri, scopes, prompt: Prompt.SelectAccount });
  const params = paramsOf(await request.promptAsync(GOOGLE));
  if (!params) return null;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = z.string().parse(params.code);
  const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, GOOGLE);
  return { method: 'google', idToken: z.string().parse(idToken) };
}

const appleUserSchema = z.object({ name: z.object({ firstName: z.string() }) });

/** Apple posts its answer to an HTTPS address, and the relay function passes it on to the app. */
export async function askApple(
  clientId: string,
  relayUrl: string,
): Promise<ProviderCredential | null> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId,
    redirectUri: relayUrl,
    scopes: ['name', 'email'],
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: { response_mode: 'form_post', nonce },
  });
  const visit = await openAuthSessionAsync(await request.makeAuthUrlAsync(APPLE), APPLE_RETURN_URL);
  const params = visit.type === 'success' ? paramsOf(request.parseReturnUrl(visit.url)) : null;
  if (!params) return null;
  return {
    method: 'apple',
    idToken: z.string().parse(params.id_token),
    rawNonce,
    authorizationCode: params.code,
    displayName: appleUserSchema.safeParse(JSON.parse(params.user || 'null')).data?.name.firstName,
  };
}
