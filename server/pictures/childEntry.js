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

// A terminal or a service manager signals the whole group, but a stopping server first finishes
// its requests. It ends this process itself.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
