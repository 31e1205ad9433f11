import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stackAddresses } from './addresses';
import { startStack } from './startStack';
import { TOOL_ENV } from './toolEnv';

const TEST_BASE_PORT = 8200;

async function runAgainst(basePort: number, command: string, args: string[]): Promise<number> {
  const { authHost, firestoreHost } = stackAddresses(basePort);
  const env = {
    ...process.env,
    ...TOOL_ENV,
    TWINBELL_BASE_PORT: String(basePort),
    FIREBASE_AUTH_EMULATOR_HOST: authHost,
    FIRESTORE_EMULATOR_HOST: firestoreHost,
  };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

/** Runs a command against the stack at TWINBELL_BASE_PORT, or else against one of its own. */
async function main([command, ...args]: string[]): Promise<void> {
  if (!command) throw new Error('Usage: tsx dev/stack/run.ts <command...>');
  const runningAt = Number(process.env.TWINBELL_BASE_PORT);
  const stack = runningAt ? null : await startStack({ basePort: TEST_BASE_PORT });
  try {
    process.exitCode = await runAgainst(runningAt || TEST_BASE_PORT, command, args);
  } finally {
    await stack?.stop();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
