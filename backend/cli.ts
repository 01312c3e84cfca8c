import { Command } from 'commander';
import { readConfig } from './config';
import { Refusal } from './http/refusal';
import { addImportCommands } from './import/commands';
import { addOperatorCommands } from './operatorCommands';
import { OperatorError } from './operatorError';

const program = new Command('outdoor-workout-station')
  .description('Serves the app and its API, and looks after their data. Settings come from the environment.')
  .showHelpAfterError();

program
  .command('serve', { isDefault: true })
  .description('serve the web app and the API (PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL)')
  .option('--lan', 'listen on the local network too, so that a phone can connect')
  .action(async ({ lan }: { lan?: boolean }) => {
    const { startServer } = await import('./serve');
    const server = await startServer({ ...readConfig(), ...(lan && { HOST: '0.0.0.0' }) });
    let stopping: Promise<void> | undefined;
    // Ctrl-C can arrive twice: from the terminal, and from a parent that passes it on.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= server.stop()));
    console.log(`Outdoor Workout Station is running at ${server.url}`);
    if (lan) console.log(`For a phone build, set EXPO_PUBLIC_API_URL=${server.url}`);
  });

addImportCommands(program);
addOperatorCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
  process.exit(1);
});
