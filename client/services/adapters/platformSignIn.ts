import { Platform } from 'react-native';
import { LoginError, type PlatformSignIn, type Provider } from '../identity';
import type { Settings } from './settings';

export function createPlatformSignIn(settings: Settings): PlatformSignIn {
  const clientIds: Record<Provider, string | undefined> = {
    apple: settings.appleServiceId,
    google: Platform.select(settings.googleClientIds),
  };
  return {
    providers: (['apple', 'google'] as const).filter((provider) => clientIds[provider]),
    async obtainCredential(provider) {
      try {
        const { askApple, askGoogle } = await import('./oauth');
        const clientId = clientIds[provider] ?? '';
        const relayUrl = `${settings.functionsUrl}/appleRelay`;
        return await (provider === 'google' ? askGoogle(clientId) : askApple(clientId, relayUrl));
      } catch {
        throw new LoginError('failed');
      }
    },
  };
}
