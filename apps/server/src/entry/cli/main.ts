import { Command } from 'commander';
import product from '../../../../../package.json' with { type: 'json' };
import { init, resetAccessOf } from './accounts';
import { backup, moveToPostgres, restore } from './backup';
import { DEFAULT_PORT, parsePort, parseCount } from './running';
import type { ServeOptions } from './serve';

// Whatever this program writes is private to its owner.
process.umask(0o077);

const program = new Command('attendance-hris')
  .description(product.description)
  .version(product.version);

const withData = (name: string, description: string): Command =>
  program
    .command(name)
    .description(description)
    .requiredOption('--data <dir>', 'the data folder');

program
  .command('demo')
  .description(
    'serve a demo company and the phone preview, on this machine only',
  )
  .option('--port <n>', 'the port', parsePort, DEFAULT_PORT)
  .action(async ({ port }: { port: number }) =>
    (await import('./demo')).demo({ port, data: '.demo' }),
  );

withData('init', 'create a company and its first HR user')
  .requiredOption('--company <name>', "the company's name")
  .requiredOption('--name <name>', "the HR user's name")
  .requiredOption('--email <email>', "the HR user's email")
  .option('--json', 'print the activation code as JSON')
  .action(init);

withData('serve', 'run the server')
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--port <n>', 'the port', parsePort, DEFAULT_PORT)
  .option(
    '--terminal-port <n>',
    'a plain-HTTP port that serves terminals alone',
    parsePort,
  )
  .option('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain')
  .option('--tls-key <file>', "the certificate's private key")
  .option(
    '--trust-proxy <address...>',
    'believe forwarded addresses from these proxies',
  )
  .option(
    '--backups <dir>',
    'where nightly backups go (default: backups in the data folder)',
  )
  .option(
    '--keep-backups <n>',
    'how many nightly backups to keep; 0 makes none',
    parseCount,
    7,
  )
  .action(async (options: ServeOptions) =>
    (await import('./serve')).serve(options),
  );

withData('reset-access', 'issue a new activation code for a locked-out user')
  .requiredOption('--email <email>', "the user's email")
  .option('--json', 'print the activation code as JSON')
  .action(resetAccessOf);

withData('backup', 'copy the database and the files, also while serving')
  .requiredOption('--to <path>', 'a new folder for the copy')
  .action(backup);

withData(
  'restore',
  'fill an empty data folder, or an empty PostgreSQL database, from a backup',
)
  .requiredOption('--from <path>', 'the folder that backup made')
  .action(restore);

withData(
  'move-to-postgres',
  "move a stopped server's data from SQLite to DATABASE_URL",
).action(moveToPostgres);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message || String(error)}`);
}
