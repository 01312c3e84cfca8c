import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { readConfig } from './config';
import { addImportCommands } from './import/commands';
import { addOperatorCommands } from './operatorCommands';
import { explained } from './operatorError';
import { PACKAGE_ROOT } from './paths';

/** Nothing acknowledged is lost by leaving, so a client that never finishes cannot keep the server up. */
const STOP_WITHIN_MS = 10_000;

/** npm runs a checkout's scripts in its root, but paths are meant from where the operator typed them. */
function returnToTypedFolder({ env }: NodeJS.Process): void {
  if (!env.INIT_CWD || env.npm_package_json !== resolve(PACKAGE_ROOT, 'package.json')) return;
  if (!env.DATA_DIR?.trim()) env.DATA_DIR = resolve('data');
  process.chdir(env.INIT_CWD);
}

/** After `| head` has read enough, the command does the rest of its work in silence. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}

function ipAddress(text: string): string {
  if (!isIPv4(text))
    throw new InvalidArgumentError('Give one of this machine’s addresses, such as 192.168.1.20.');
  return text;
}

async function serve({ lan }: { lan?: string | true }): Promise<void> {
  const { startServer } = await import('./serve');
  const settings = { ...readConfig(), ...(lan && { HOST: lan === true ? '0.0.0.0' : lan }) };
  const { url, secureUrl, stop } = await startServer(settings, { withHttps: Boolean(lan) });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Ctrl-C can arrive twice: from the terminal, and from a parent that passes it on.
    process.on(signal, () => {
      stopping ??= stop();
      setTimeout(() => process.exit(), STOP_WITHIN_MS).unref();
    });
  }
  console.log(`Outdoor Workout Station is running at ${url}`);
  if (secureUrl) console.log(await (await import('./lan')).phoneInstructions(url, secureUrl));
}

const program = new Command('outdoor-workout-station')
  .description('Serves the app and its API, and looks after their data. Settings come from the environment.')
  .showHelpAfterError('Add --help to see how it is used.');

program
  .command('serve')
  .description('serve the web app and the API; the default (PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL)')
  .option(
    '--lan [address]',
    'let phones on the local network connect, with HTTPS on the next port',
    ipAddress,
  )
  .action(serve);

addImportCommands(program);
addOperatorCommands(program);

returnToTypedFolder(process);
for (const stream of [process.stdout, process.stderr]) stream.on('error', ignoreClosedPipe);

// As Commander's default command, `serve` would be handed every mistyped one.
const typed = process.argv.slice(2);
const namesNoCommand = typed.length === 0 || /^-(?!h$|-help$)/.test(typed[0]!);
program.parseAsync(namesNoCommand ? ['serve', ...typed] : typed, { from: 'user' }).catch((error: unknown) => {
  console.error(explained(error) ?? error);
  process.exit(1);
});
