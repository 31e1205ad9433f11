import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@shared/time/units';
import { portsFrom, PROJECT_ID } from '../ports';
import { fromRoot } from './paths';
import { TOOL_ENV } from './toolEnv';

interface EmulatorOptions {
  basePort: number;
  host: string;
  functionsDir: string;
  dataDir: string | undefined;
}

const START_TIMEOUT = 3 * MINUTE;

/** The CLI opens more ports than the app uses. Left to their defaults, two stacks would clash. */
export function emulatorPorts(basePort: number) {
  const { auth, firestore, functions } = portsFrom(basePort);
  return {
    auth,
    firestore,
    functions,
    hub: basePort + 10,
    logging: basePort + 11,
    eventarc: basePort + 12,
    tasks: basePort + 13,
    websocket: basePort + 14,
  };
}

function firebaseConfig({ basePort, host, functionsDir }: EmulatorOptions, workDir: string) {
  const { websocket, ...ports } = emulatorPorts(basePort);
  return {
    firestore: { rules: fromRoot('firestore.rules') },
    functions: { source: relative(workDir, functionsDir) },
    emulators: {
      ...Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host, port }])),
      firestore: { host, port: ports.firestore, websocketPort: websocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function cliArguments(dataDir: string | undefined): string[] {
  const start = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  return dataDir ? [...start, '--import', resolve(dataDir, 'firebase'), '--export-on-exit'] : start;
}

export function launchEmulators(options: EmulatorOptions) {
  const workDir = fromRoot('.cache', `stack-${options.basePort}`);
  const logFile = join(workDir, 'emulators.log');
  mkdirSync(workDir, { recursive: true });
  writeFileSync(join(workDir, 'firebase.json'), JSON.stringify(firebaseConfig(options, workDir)));

  // The CLI finds what to export through a file in the temporary folder, named after the project.
  const tempDir = mkdtempSync(join(tmpdir(), 'twinbell-'));
  const log = openSync(logFile, 'w');
  const guard = spawn(
    process.execPath,
    [fromRoot('dev/stack/emulatorGuard.mjs'), ...cliArguments(options.dataDir)],
    {
      cwd: workDir,
      env: { ...process.env, ...TOOL_ENV, TMPDIR: tempDir },
      stdio: ['pipe', log, log],
      detached: true,
    },
  );
  closeSync(log);
  const exited = once(guard, 'exit');

  return {
    async ready(): Promise<void> {
      const deadline = Date.now() + START_TIMEOUT;
      while (!readFileSync(logFile, 'utf8').includes('All emulators ready')) {
        if (guard.exitCode !== null || Date.now() > deadline) {
          throw new Error(`The Firebase emulators did not start. See ${logFile}.`);
        }
        await sleep(200);
      }
    },
    async stop(): Promise<void> {
      guard.stdin?.destroy();
      await exited;
      rmSync(tempDir, { recursive: true, force: true });
    },
  };
}
