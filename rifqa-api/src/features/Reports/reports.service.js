import pLimit from 'p-limit';
import { XLSX_MIME_TYPE } from 'rifqa-core/Reports';
import { recordAudit } from '../../utils/auditLog.js';
import { FileResponse } from '../../utils/fileResponse.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectCoinSupply } from '../Bank/coinSupply.queries.js';
import { selectFinanceSummary } from '../Finance/financeSummary.js';
import { getLeague } from '../League/league.service.js';
import { selectAttendanceDays, selectSeasonCounts } from '../Overview/overview.queries.js';
import { selectSeason } from '../Seasons/seasons.queries.js';
import { selectTeams } from '../Teams/teams.queries.js';
import { EXPORT_SHEETS } from './exportSheets.js';
import { writeExportFile } from './exportWriter.js';
import { readExportBatches, selectSeasonTotals } from './reports.queries.js';

// An export holds a pooled connection and a child process for seconds.
const EXPORT_CONCURRENCY = 2;

const queueExport = pLimit(EXPORT_CONCURRENCY);

function runExport(context, kind, language) {
  return context.database.runTransaction(async (transaction) => {
    const content = await writeExportFile(
      kind,
      language,
      readExportBatches(transaction, context, kind),
    );
    await recordAudit(transaction, context, {
      action: 'export.downloaded',
      details: { label: EXPORT_SHEETS[kind].title[language] },
    });
    return new FileResponse({ content, contentType: XLSX_MIME_TYPE, fileName: `${kind}.xlsx` });
  });
}

export function buildExport(context, kind, language) {
  return queueExport(() => runExport(context, kind, language));
}

export async function getSeasonReport(context) {
  const { database } = context;
  return {
    season: requireFound(await selectSeason(database, context)),
    ...(await selectSeasonCounts(database, context)),
    ...(await selectSeasonTotals(database, context)),
    attendanceDays: await selectAttendanceDays(database, context, null),
    teams: await selectTeams(database, context),
    leagueTable: (await getLeague(context)).table,
    coins: await selectCoinSupply(database, context),
    finance: await selectFinanceSummary(database, context),
    createdAt: context.now,
  };
}
