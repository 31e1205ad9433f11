import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { requestSchemas } from '@shared/api/requests';
import { createHub } from '../hub/createHub';
import { listen } from '../hub/listen';
import { TEST_LOGINS } from '../logins';
import { portsFrom } from '../ports';
import { LOOPBACK, stackAddresses } from './addresses';
import { ensureLogin } from './authEmulator';
import { buildFunctions, watchFunctions } from './buildFunctions';
import { emulatorPorts, launchEmulators } from './emulators';
import { fromRoot } from './paths';
import { checkPrerequisites } from './prerequisites';

interface StackOptions {
  basePort: number;
  host?: string;
  /** Keeps accounts, documents and purchases between runs. */
  dataDir?: string;
  /** Reloads the functions when their source changes. */
  watch?: boolean;
}

interface Running {
  stop(): Promise<void>;
}

/** The emulator starts a process for each function at its first request, which takes a second. */
async function warmFunctions(functionsUrl: string): Promise<void> {
  const waiting = [...Object.keys(requestSchemas), 'devRecheck', 'devBareWrite'].values();
  async function warmInTurn() {
    for (const name of waiting) {
      const response = await fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' });
      if (!response.ok) throw new Error(`${name} did not load: ${await response.text()}`);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, warmInTurn));
}

/** Starts the Firebase emulators with the dev functions, and the hub of stand-ins. */
export async function startStack(options: StackOptions): Promise<Running> {
  const { basePort, host = LOOPBACK, dataDir, watch } = options;
  const { authHost, functionsUrl, hubUrl } = stackAddresses(basePort, host);
  const hubPort = portsFrom(basePort).standIns;
  // Not under .cache, since the emulator ignores changes in any folder whose name starts with a dot.
  const functionsDir = fromRoot('dev/functions/dist', String(basePort));

  await checkPrerequisites([hubPort, ...Object.values(emulatorPorts(basePort))], host);
  await buildFunctions(functionsDir, hubUrl);
  if (dataDir) mkdirSync(dataDir, { recursive: true });

  const parts: Running[] = [];
  let stopped: Promise<unknown> | undefined;
  async function stop(): Promise<void> {
    await (stopped ??= Promise.all(parts.map((part) => part.stop())));
  }

  try {
    parts.push(await listen(createHub(dataDir), hubPort, host));
    if (watch) parts.push(await watchFunctions(functionsDir));
    const emulators = launchEmulators({ basePort, host, functionsDir, dataDir });
    parts.push(emulators);
    await emulators.ready();
    await Promise.all(TEST_LOGINS.map((login) => ensureLogin(authHost, login)));
    await warmFunctions(functionsUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
