import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const SETUP_TOKEN = 'set-up-token-for-tests';
export const BMF = [process.execPath, path.resolve(import.meta.dirname, '../../bin/bmf.js')];

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'bmf-test-'));
export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/** The environment for a `bmf` under test, which never sees a real server's settings. */
export const bmfEnvironment = (env) => ({
  PATH: process.env.PATH,
  PORT: '0',
  TIME_ZONE: 'Europe/London',
  SETUP_TOKEN,
  ...env,
});

/**
 * Runs `bmf serve` in a process of its own, on a free port. Its data starts empty and is removed
 * on `stop`, unless `env.DATA_DIR` names a folder.
 */
export async function startServer({ env = {}, command = [...BMF, 'serve'] } = {}) {
  const dataDir = env.DATA_DIR ?? (await scratchFolder());
  const child = spawn(command[0], command.slice(1), {
    env: bmfEnvironment({ ...env, DATA_DIR: dataDir }),
  });
  const closed = once(child, 'close');
  let output = '';

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closed;
    if (!env.DATA_DIR) await removeFolder(dataDir);
    return exitCode;
  }

  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const [, address] = /listening on (\S+)\s/.exec(text) ?? [];
        if (address) resolve(address);
      });
    }
  });
  const url = await Promise.race([listening, closed.then(() => null)]);
  if (!url) throw new Error(`The server exited with ${await stop()}:\n${output}`);
  return { url, dataDir, pid: child.pid, output: () => output, stop };
}

/** Runs a `bmf` command to its end. Gives its `exitCode` and all its `output`. */
export function runBmf(args, env, [program, ...start] = BMF) {
  return new Promise((resolve) => {
    execFile(program, [...start, ...args], { env: bmfEnvironment(env) }, (error, out, errors) =>
      resolve({ exitCode: error ? error.code : 0, output: out + errors }),
    );
  });
}

/** Writes a self-signed certificate for 127.0.0.1, and gives the settings that name it. */
export async function makeCertificate(folder) {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '2', '-subj', '/CN=bmf test'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', TLS_CERT, '-keyout', TLS_KEY],
  ]);
  return { TLS_CERT, TLS_KEY };
}
