/** The production entry: serves until a signal asks it to stop. */
import { runCommand } from './command';
import { startServer } from './server';

await runCommand(async settings => {
  const server = await startServer(settings);
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await server.close();
});
