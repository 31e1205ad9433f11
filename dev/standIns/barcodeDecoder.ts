import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

// expo-camera's decoder for browsers would otherwise fetch itself from a CDN.
const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: () => uri } });
