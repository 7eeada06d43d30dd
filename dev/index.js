import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { migrateDatabase } from '../rifqa-api/src/config/migrations.js';
import { runCommand } from '../rifqa-api/src/scripts/runCommand.js';
import { spawnExpo } from '../rifqa-mobile/scripts/runExpo.js';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from './databases.js';
import { seedDemo } from './demo/index.js';
import { DEMO_ADMIN, DEMO_CARD_CODES } from './demo/logins.js';
import { startLocalServer } from './localServer.js';
import { createRecordingSender } from './standIns.js';

const DATABASE_NAME = 'rifqa_dev';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

async function initializeDemoDatabase(databaseUrl) {
  console.log('Creating the demo season...');
  await migrateDatabase(databaseUrl);
  const server = await startLocalServer({ databaseUrl });
  await seedDemo(server).finally(() => server.stop());
}

function createConsoleSender(channel) {
  return createRecordingSender(({ to, text }) => console.log(`\n[${channel} to ${to}]\n${text}\n`));
}

function printAddresses({ apiPort, appPort, lanAddress }) {
  console.log(`
  App in a browser  http://localhost:${appPort}
  App in Expo Go    exp://${lanAddress}:${appPort}
  API               http://localhost:${apiPort}
  Public page       http://localhost:${apiPort}/site/demo

  Demo logins
    admin       ${DEMO_ADMIN.email}  ${DEMO_ADMIN.password}`);
  for (const [role, code] of Object.entries(DEMO_CARD_CODES))
    console.log(`    ${role.padEnd(12)}${code}`);
  console.log('\n  Mail and SMS are printed here instead of being sent.\n');
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const apiPort = process.env.PORT || '3000';
  const appPort = process.env.APP_PORT || '8081';
  const lanAddress = getLanAddress();
  const databaseUrl = getDatabaseUrl(DATABASE_NAME);

  if (values.reset) await dropDatabase(DATABASE_NAME);
  await ensureDatabase(DATABASE_NAME, initializeDemoDatabase);
  await migrateDatabase(databaseUrl);
  const server = await startLocalServer({
    databaseUrl,
    env: {
      HOST: process.env.HOST || '0.0.0.0',
      PORT: apiPort,
      PUBLIC_URL: `http://localhost:${appPort}`,
    },
    mailer: createConsoleSender('mail'),
    sms: createConsoleSender('SMS'),
  });
  await server.jobQueue.start();
  printAddresses({ apiPort, appPort, lanAddress });

  const expo = spawnExpo(['start', '--port', appPort], {
    env: {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`,
      EXPO_PUBLIC_WEB_API_PORT: apiPort,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = exitCode ?? 0;
});
