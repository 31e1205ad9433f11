import type { BuildOptions } from 'esbuild';
import serverPackage from '../../server/package.json';
import { fromRoot } from './paths';

/** One file for Cloud Functions, holding all but what server/package.json has it install. */
export const functionsBundle = (entry: string, outdir: string): BuildOptions => ({
  absWorkingDir: fromRoot(),
  entryPoints: [entry],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(serverPackage.dependencies),
});
