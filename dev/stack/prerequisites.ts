import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { listen } from '../hub/listen';
import { TOOL_ENV } from './toolEnv';

const TOOLS = {
  firebase: 'the Firebase CLI 14 (npm install --global firebase-tools@14)',
  java: 'Java 17 or later',
};

async function requireTool([command, name]: [string, string]): Promise<void> {
  const env = { ...process.env, ...TOOL_ENV };
  await promisify(execFile)(command, ['--version'], { env }).catch(() => {
    throw new Error(`The emulators need ${name}, and \`${command}\` did not run from PATH.`);
  });
}

async function requireFreePort(port: number, host: string): Promise<void> {
  const probe = await listen(() => {}, port, host).catch((error: Error) => {
    throw new Error(`Port ${port} is not free. Is Twinbell running already? (${error.message})`);
  });
  await probe.stop();
}

export async function checkPrerequisites(ports: number[], host: string): Promise<void> {
  await Promise.all([
    ...Object.entries(TOOLS).map(requireTool),
    ...ports.map((port) => requireFreePort(port, host)),
  ]);
}
