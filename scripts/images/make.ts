import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { canvas, dawn, mark } from './artwork';

const FOLDER = path.join(__dirname, '../../client/assets/images');

// Android's launchers may crop all but a circle of 66/108 of the side.
const SAFE_ZONE_SHARE = 0.54;

// Android reads only the alpha of a themed or a status bar icon, and tints it.
const STENCIL = 'white';

const IMAGES = [
  { name: 'icon', pixels: 1024, layers: [dawn(), mark(0.76)] },
  { name: 'adaptive-icon', pixels: 1024, layers: [mark(SAFE_ZONE_SHARE)] },
  { name: 'monochrome-icon', pixels: 1024, layers: [mark(SAFE_ZONE_SHARE, STENCIL)] },
  { name: 'splash-icon', pixels: 1024, layers: [mark(1)] },
  { name: 'notification-icon', pixels: 96, layers: [mark(1.04, STENCIL)] },
  { name: 'favicon', pixels: 48, layers: [dawn(0.22), mark(0.92)] },
];

for (const { name, pixels, layers } of IMAGES) {
  const image = new Resvg(canvas(layers), {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  }).render();
  writeFileSync(path.join(FOLDER, `${name}.png`), image.asPng());
  console.log(`${name}.png: ${pixels} × ${pixels}`);
}
