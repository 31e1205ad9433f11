import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { TEST_LOGINS } from './logins';
import { DEFAULT_BASE_PORT } from './ports';
import { fromRoot } from './stack/paths';
import { startStack } from './stack/startStack';
import { TOOL_ENV } from './stack/toolEnv';

const { values } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    port: { type: 'string', default: String(DEFAULT_BASE_PORT) },
  },
});

async function main(): Promise<void> {
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());

  console.log('Starting the Firebase emulators. This takes about half a minute.');
  const stack = await startStack({
    basePort: Number(values.port),
    // The emulators have no real security, so only a phone's need opens them to the network.
    host: values.phone ? '0.0.0.0' : undefined,
    dataDir: fromRoot('.cache/dev-data'),
    watch: true,
  });
  try {
    if (stopping.signal.aborted) return;
    console.log(`\nTwinbell is at http://localhost:${values.port}`);
    for (const { email, password } of TEST_LOGINS)
      console.log(`  Test login: ${email} / ${password}`);
    console.log('Ctrl-C stops everything.\n');

    const reach = values.phone ? ['--dev-client', '--lan'] : ['--localhost'];
    const args = [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--port',
      values.port,
      ...reach,
    ];
    const env = { ...process.env, ...TOOL_ENV };
    const metro = spawn(process.execPath, args, { cwd: fromRoot(), env, stdio: 'inherit' });
    stopping.signal.addEventListener('abort', () => metro.kill('SIGINT'));
    const [code] = await once(metro, 'exit');
    process.exitCode = stopping.signal.aborted ? 0 : code;
  } finally {
    await stack.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
