import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Builds the production backend in a folder of its own, sparing dist/. */
export function buildBackend() {
  const folder = mkdtempSync(join(tmpdir(), 'amberdue-'));
  const file = join(folder, 'main.js');
  const flags = [`--outfile=${file}`, '--log-level=error'];
  execFileSync('npm', ['run', '--silent', 'build:server', '--', ...flags]);
  return { file, remove: () => rmSync(folder, { recursive: true }) };
}

/** Runs Node with only these settings, until it prints where it listens. */
export async function startProcess(args: string[], env = {}) {
  const child = spawn(process.execPath, args, {
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([code]) => code);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[\d./:]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exit.then((code) => reject(new Error(`The server exited with ${code}`)));
  });
  return {
    url,
    pid: child.pid,
    /** Asks it to stop, and gives its exit code. */
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}
