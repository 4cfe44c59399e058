// npm run simulate:broken. Shows that the simulation notices each rule in brokenRules.js.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { register } from 'node:module';
import { BROKEN_RULES } from './brokenRules.js';

const HISTORIES = 1000;

async function isCaught(rule) {
  register('./brokenRules.js', import.meta.url, { data: rule });
  const { simulate } = await import('./history.js');
  let played = 0;
  try {
    await simulate({ histories: HISTORIES, seed: 1, shrink: false, onPlayed: () => (played += 1) });
  } catch (error) {
    // Only a check of the promise counts, not a crash of the patched code.
    if (error.cause?.code !== 'ERR_ASSERTION') throw error;
    const [finding] = error.cause.message.split('\n');
    console.log(`caught  ${rule.padEnd(44)} history ${played + 1}: ${finding}`);
    return true;
  }
  console.log(`MISSED  ${rule.padEnd(44)} in ${HISTORIES} histories`);
  return false;
}

const [rule] = process.argv.slice(2);
if (rule) {
  process.exitCode = (await isCaught(rule)) ? 0 : 1;
} else {
  for (const name of Object.keys(BROKEN_RULES)) {
    const [code] = await once(fork(import.meta.filename, [name]), 'exit');
    if (code !== 0) process.exitCode = 1;
  }
}
