#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';

const { description, version } = createRequire(import.meta.url)('../package.json');

const SETTINGS_HELP = `
Settings come from the environment:
  PORT, HOST         where it listens (8080, 127.0.0.1)
  DATA_DIR           the embedded database and the files (./data)
  DATABASE_URL       PostgreSQL in place of the embedded database
  TLS_CERT, TLS_KEY  PEM files, for HTTPS
  TRUST_PROXY        the address of a proxy that ends TLS
  PUBLIC_URL         the base of the links that it hands out (its own address)
  TIME_ZONE          the firm's zone, for due dates and reports (the machine's)
  SETUP_TOKEN        the token in the first-run link (random)
  SENTRY_DSN         where the app sends crash reports (nowhere)`;

// Each command loads when it is run, so that --help answers at once.
function command(usage, summary) {
  const added = program.command(usage).description(summary);
  return added.action(async (...args) => {
    const { run } = await import(`../server/cli/${added.name()}.js`);
    await run(...args);
  });
}

program.name('bmf').description(description).version(version).showHelpAfterError();

command('serve', 'serve the API and the web app').addHelpText('after', SETTINGS_HELP);
command('demo', 'serve a made-up firm on throw-away data, with a sign-in for each role');

try {
  await program.parseAsync();
} catch (error) {
  console.error(`bmf: ${error.message || error.code}`);
  process.exitCode = 1;
}
