import { buildSync } from 'esbuild';
import { functionsBundle } from '../dev/stack/functionsBundle';

buildSync(functionsBundle('server/index.ts', 'server/dist'));
