import { createDatabase } from '../config/database.js';
import { createLogger } from '../config/logger.js';
import { assertMigrated } from '../config/migrations.js';
import { readDatabaseUrl } from '../config/settings.js';
import { reconcileWallets } from '../features/Bank/reconciliation.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await assertMigrated(databaseUrl);
  const database = createDatabase({ databaseUrl, logger: createLogger() });
  const { walletCount, mismatches } = await reconcileWallets(database);
  await database.close();

  for (const { associationId, seasonId, personId, storedBalance, ledgerBalance } of mismatches) {
    console.error(
      `association ${associationId}, season ${seasonId}, person ${personId}: ` +
        `stored balance ${storedBalance}, ledger balance ${ledgerBalance}`,
    );
  }
  console.log(`Wallets checked: ${walletCount}. Differences: ${mismatches.length}.`);
  if (mismatches.length > 0) process.exitCode = 1;
});
