// Usage: node dev/schemaFixtures/write.js <version>
// Stores the demo season in today's schema. The backup test opens it with every later migration.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { signPrintedToken } from '../../rifqa-api/src/features/Card/qrToken.js';
import { seedDemo } from '../demo/index.js';
import { startTemporaryServer } from '../localServer.js';
import { countTableRows, SCHEMA_FIXTURES_DIRECTORY } from './facts.js';

const basePath = join(SCHEMA_FIXTURES_DIRECTORY, process.argv[2]);
const server = await startTemporaryServer();

try {
  const {
    association,
    students: [student],
  } = await seedDemo(server);
  const tables = await server.database.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY 1",
  );
  const facts = {
    createdAt: server.clock.now(),
    printedToken: signPrintedToken(server.keys, {
      personId: student.id,
      seasonId: association.season.id,
      cardNumber: student.cardNumber,
    }),
    balance: await association.getBalance(student.id),
    rowCounts: await countTableRows(
      server.database,
      tables.map((table) => table.tablename),
    ),
  };
  const dump = execFileSync(
    'pg_dump',
    ['--no-owner', '--no-privileges', server.settings.databaseUrl],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  // Older psql releases do not know \restrict.
  writeFileSync(`${basePath}.sql.gz`, gzipSync(dump.replace(/^\\(un)?restrict .*$/gm, '')), {
    flag: 'wx',
  });
  writeFileSync(`${basePath}.json`, `${JSON.stringify(facts, null, 2)}\n`);
} finally {
  await server.stop();
}
