import { FontDisplay, loadAsync } from 'expo-font';
import { fonts } from '@/constants/tokens';
import type { Clock } from '@/services/device';

/** Gives a browser what a phone build has from the start: its fonts and its clock style. */
export function fitToBrowser(clock: Clock): { clock: Clock } {
  const display = FontDisplay.SWAP;
  void loadAsync({
    [fonts.regular]: {
      display,
      uri: require('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
    },
    [fonts.bold]: { display, uri: require('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf') },
    [fonts.heavy]: {
      display,
      uri: require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
    },
  });

  // A browser refuses sound until the page has been touched. The speaker keeps trying meanwhile.
  const ignoreAutoplayRefusal = (event: PromiseRejectionEvent) => {
    if (!['NotAllowedError', 'AbortError'].includes(event.reason?.name)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  };
  addEventListener('unhandledrejection', ignoreAutoplayRefusal, { capture: true });

  const uses24Hour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
    .hour12;
  return { clock: { ...clock, settings: () => ({ ...clock.settings(), uses24Hour }) } };
}
