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

const STORE_HELP = '\nGive DATA_DIR and DATABASE_URL the values that the server runs with.';

// Each command loads when it is run, so that --help answers at once.
const command = (name, summary) =>
  program
    .command(name)
    .description(summary)
    .action(async (...args) => {
      const { run } = await import(`../server/cli/${name}.js`);
      await run(...args);
    });

program.name('bmf').description(description).version(version).showHelpAfterError();

command('serve', 'serve the API and the web app').addHelpText('after', SETTINGS_HELP);
command('demo', 'serve a made-up firm on throw-away data, with a sign-in for each role');
command('backup', 'copy the database and every file into a new folder, while the server runs')
  .argument('<folder>', 'a new or empty folder')
  .addHelpText('after', STORE_HELP);
command('restore', 'fill an empty DATA_DIR, or an empty PostgreSQL database, from a backup')
  .argument('<folder>', 'a folder that bmf backup wrote')
  .option('--accept-damage', 'restore the rest even if some files are missing or damaged')
  .addHelpText('after', STORE_HELP);
command('invite', 'print a link at which a locked-out user sets a new password')
  .argument('<email>', "the user's address")
  .option('--admin', 'also make this planner an active admin')
  .addHelpText('after', `${STORE_HELP}\nPUBLIC_URL is the base of the link.`);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`bmf: ${error.message || error.code}`);
  process.exitCode = 1;
}
