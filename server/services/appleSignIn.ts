import { isAxiosError, type AxiosInstance } from 'axios';
import * as z from 'zod/mini';
import { signAppleToken, type AppleKey } from './appleToken';
import type { AppleSignIn } from './types';

export const APPLE_ID_URL = 'https://appleid.apple.com';

interface AppleSignInSettings {
  url: string;
  teamId: string;
  serviceId: string;
  /** The address of `appleRelay`, to which the code was issued. */
  redirectUrl: string;
  key(): AppleKey;
}

const tokenReply = z.object({ refresh_token: z.string() });

export function createAppleSignIn(http: AxiosInstance, settings: AppleSignInSettings): AppleSignIn {
  async function post(path: string, fields: Record<string, string>): Promise<unknown> {
    const claims = { iss: settings.teamId, sub: settings.serviceId, aud: APPLE_ID_URL };
    const form = new URLSearchParams({
      client_id: settings.serviceId,
      client_secret: await signAppleToken(settings.key(), claims),
      ...fields,
    });
    return (await http.post(settings.url + path, form)).data;
  }

  return {
    async revoke(code) {
      const grant = { grant_type: 'authorization_code', code, redirect_uri: settings.redirectUrl };
      try {
        const { refresh_token: token } = tokenReply.parse(await post('/auth/token', grant));
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      } catch (error) {
        const spent = isAxiosError(error) && error.response?.data?.error === 'invalid_grant';
        if (!spent) throw error;
      }
    },
  };
}
