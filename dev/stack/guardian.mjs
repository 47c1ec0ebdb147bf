// Runs a command for as long as our parent lives. The emulators start Java in a
// process group of its own, which would outlive a killed runner and hold its ports.
import { spawn } from 'node:child_process';

const [command, ...args] = process.argv.slice(2);
const windows = process.platform === 'win32';
const child = spawn(command, args, {
  stdio: ['ignore', 'inherit', 'inherit'],
  detached: !windows,
  shell: windows,
});

process.once('disconnect', () =>
  process.kill(windows ? child.pid : -child.pid, 'SIGINT'),
);
child.once('exit', (code) => process.exit(code ?? 1));
