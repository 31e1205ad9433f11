import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { normalizeInviteCode } from '@shared/text';
import { useRuntime } from '@/hooks/session';
import type { MainRoutes } from './routes';

const HOLDS_TYPED_TEXT = ['Editor', 'Questions'];

/** Takes the user where things outside the screens lead: an invite link, or a solved alarm. */
export function useArrivals(navigator: NavigationContainerRefWithCurrent<MainRoutes>) {
  useEffect(() => {
    function follow(url: string | null) {
      if (!url?.includes('invite/')) return;
      const params = { inviteCode: normalizeInviteCode(url) };
      navigator.navigate('Tabs', { screen: 'Partner', params }, { pop: true });
    }
    void getInitialURL().then(follow);
    const links = addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  }, [navigator]);

  const wokeAt = useRuntime((state) => state.wokeAt);
  useEffect(() => {
    if (wokeAt === null || !navigator.isReady()) return;
    const isTyping = navigator
      .getRootState()
      ?.routes.some(({ name }) => HOLDS_TYPED_TEXT.includes(name));
    if (!isTyping) navigator.navigate('Tabs', { screen: 'Alarms' }, { pop: true });
  }, [navigator, wokeAt]);
}
