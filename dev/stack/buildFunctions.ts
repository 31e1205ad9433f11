import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, context } from 'esbuild';
import serverPackage from '../../server/package.json';
import { functionsBundle } from './functionsBundle';
import { TOOL_ENV } from './toolEnv';

const devBundle = (folder: string) => functionsBundle('dev/functions/index.ts', folder);

/** Makes `folder` a package that the Functions emulator can run. */
export async function buildFunctions(folder: string, hubUrl: string): Promise<void> {
  const { engines, dependencies } = serverPackage;
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ engines, dependencies }));
  // The emulator scrubs the environment before it loads the functions.
  writeFileSync(
    join(folder, '.env'),
    `HUB_URL=${hubUrl}\nMETADATA_SERVER_DETECTION=${TOOL_ENV.METADATA_SERVER_DETECTION}\n`,
  );
  await build(devBundle(folder));
}

export async function watchFunctions(folder: string) {
  const bundler = await context(devBundle(folder));
  await bundler.watch();
  return { stop: () => bundler.dispose() };
}
