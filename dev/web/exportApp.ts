import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TOOL_ENV } from '../stack/toolEnv';

/** Runs `expo export` in an Expo root. Its output is shown only if it fails. */
export async function exportApp(root: string, args: string[], env: Record<string, string> = {}) {
  const command = [require.resolve('expo/bin/cli'), 'export', ...args];
  await promisify(execFile)(process.execPath, command, {
    cwd: root,
    env: { ...process.env, ...TOOL_ENV, ...env, NODE_ENV: 'production' },
  });
}
