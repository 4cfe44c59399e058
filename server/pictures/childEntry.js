import { Problem } from '../http/problems.js';

// The other end of runInChild. Any error but a refusal ends the process with its stack on stderr.
process.once('message', async ({ moduleUrl, name, input }) => {
  const job = (await import(moduleUrl))[name];
  try {
    process.send({ result: await job(input) });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    process.send({ refused: error.code });
  }
});
