import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { LIMITS } from '#rules/limits';
import { refusal } from './refusals.js';

const ENTRY = new URL('./childEntry.js', import.meta.url);
// Tablets' sync goes first when the processors are busy. Only root may raise a priority.
const PRIORITY = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
const OUT_OF_MEMORY_SIGNALS = ['SIGKILL', 'SIGABRT'];

/**
 * Calls the export `name` of `moduleUrl` with `input` in a process of its own, which can be ended
 * when it takes too long and gives all its memory back. A refusal thrown there is thrown here.
 */
export function runInChild(moduleUrl, name, input, { timeoutMs = LIMITS.pdfRenderMs } = {}) {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY, {
      serialization: 'advanced',
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    child.once('spawn', () => setPriority(child.pid, PRIORITY));
    let answer;
    const stopWith = (outcome) => {
      answer ??= outcome;
      child.kill('SIGKILL');
    };
    const timer = setTimeout(stopWith, timeoutMs, { refused: 'render_too_slow' });
    child.once('message', stopWith);
    child.on('error', reject);
    child.once('close', (code, signal) => {
      clearTimeout(timer);
      if (answer?.refused) reject(refusal(answer.refused));
      else if (answer) resolve(answer.result);
      else if (OUT_OF_MEMORY_SIGNALS.includes(signal)) reject(refusal('render_too_heavy'));
      else reject(new Error(`${name} ended with ${signal ?? `exit code ${code}`}`));
    });
    child.send({ moduleUrl: String(moduleUrl), name, input });
  });
}
