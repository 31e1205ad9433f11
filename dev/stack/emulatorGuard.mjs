// Runs the Firebase CLI outside the terminal's process group, and interrupts it exactly once when
// the parent lets go or dies. A second interrupt would skip the export and leave Java running.
import { spawn } from 'node:child_process';

const cli = spawn('firebase', process.argv.slice(2), { stdio: ['ignore', 'inherit', 'inherit'] });
cli.on('exit', (code) => process.exit(code ?? 1));
process.stdin.on('close', () => cli.kill('SIGINT')).resume();
