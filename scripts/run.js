import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const APP = path.join(ROOT, 'app');

/** Runs a program to its end, showing its output, and throws if it fails. */
export function run(program, args, { cwd = ROOT, env, ...options } = {}) {
  const { status, signal, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    ...options,
  });
  if (error) throw error;
  if (status !== 0)
    throw new Error(`${[program, ...args.slice(0, 2)].join(' ')} failed (${signal ?? status})`);
}

export const node = (args, options) => run(process.execPath, args, options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

/** Runs a script from an installed package, such as `eslint/bin/eslint.js`. */
export const tool = (script, args, options) =>
  node([path.join(ROOT, 'node_modules', script), ...args], options);

export const expo = (args, { env, ...options } = {}) =>
  tool('expo/bin/cli', args, {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    ...options,
  });
