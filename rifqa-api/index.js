import { existsSync } from 'node:fs';
import { createLogger } from './src/config/logger.js';
import { createMailer } from './src/config/mailer.js';
import { assertMigrated } from './src/config/migrations.js';
import { readSettings } from './src/config/settings.js';
import { WEB_BUILD_DIRECTORY } from './src/middleware/webBuild.js';
import { runCommand } from './src/scripts/runCommand.js';
import { startServer } from './src/server.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await assertMigrated(settings.databaseUrl);
  const logger = createLogger();
  if (!existsSync(WEB_BUILD_DIRECTORY)) logger.warn('No web build found: run "npm run build"');

  const mailer = settings.smtpUrl ? createMailer(settings) : null;
  const server = await startServer({ settings, logger, mailer });
  await server.jobQueue.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());
  logger.info({ url: server.url }, 'Listening');
});
