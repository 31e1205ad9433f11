import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { fromRoot } from '../../../dev/stack/paths';

const WIDTH = 640;
const HEIGHT = 480;

/** Chromium reads this file afresh each time that the camera starts. */
export const CAMERA_FEED = fromRoot(
  '.cache/camera',
  `${process.env.TWINBELL_BASE_PORT}-${process.env.TEST_PARALLEL_INDEX}.y4m`,
);

/** Holds a code in front of the fake camera. */
export async function showToCamera(format: 'QRCode' | 'EAN-13', text: string) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol } = await writeBarcode(text, { format });
  const scale = Math.floor(Math.min(480 / symbol.width, 320 / symbol.height));
  const left = (WIDTH - symbol.width * scale) >> 1;
  const top = (HEIGHT - symbol.height * scale) >> 1;

  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < symbol.height * scale; y++) {
    for (let x = 0; x < symbol.width * scale; x++) {
      const isLight = symbol.data[Math.floor(y / scale) * symbol.width + Math.floor(x / scale)];
      if (!isLight) luma[(top + y) * WIDTH + left + x] = 16;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(CAMERA_FEED), { recursive: true });
  writeFileSync(CAMERA_FEED, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}
