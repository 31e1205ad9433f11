import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { preload } from 'expo-audio';
import { SOUND_FILES } from '@/assets/sounds';

/** Late enough not to compete with the first screen and the first sync. */
const PRELOAD_AFTER = 1000;

/** A phone carries its sounds and its barcode decoder. A browser must fetch them while online. */
export function fetchBrowserAssets(): void {
  // Left to itself, expo-camera's decoder for browsers comes from a CDN.
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => uri } });
  setTimeout(() => Object.values(SOUND_FILES).forEach((file) => preload(file)), PRELOAD_AFTER);
}
