import { createFieldError, hasPermission, RefusalError } from 'rifqa-core';
import { rosterImportRefusals } from 'rifqa-core/RosterImport';
import { TEAM_COLORS } from 'rifqa-core/Teams';
import { recordAudit } from '../../utils/auditLog.js';
import { insertCardHolders } from '../Participants/cardIssuing.js';
import { selectRosterCandidates } from '../Participants/directory.queries.js';
import { lockRoster, upsertMemberships } from '../Participants/participants.queries.js';
import { selectTeams } from '../Teams/teams.queries.js';
import { readSheets } from './reading/readSheets.js';
import { analyzeRosterTables, insertTeams } from './rosterImport.queries.js';
import { matchRows, toNameKey } from './rosterMatching.js';
import { parseRoster } from './rosterParser.js';

const BULK_ROW_COUNT = 500;
const OUTCOMES = ['new', 'returning', 'existing', 'repeated', 'skipped', 'invalid'];

const isJoining = (row) => row.outcome === 'new' || row.outcome === 'returning';
const mapTeamIds = (teams) => new Map(teams.map((team) => [toNameKey(team.name), team.id]));

async function readRoster(file, options) {
  if (!file && !options.text) throw createFieldError('file', 'required', 'A file is required');
  const source = file ? { bytes: file.buffer } : { text: options.text };
  return parseRoster(await readSheets({ ...source, separator: options.separator }), options);
}

function addUnknownTeamProblem(row) {
  const message = 'No such team, and creating one needs manageTeams';
  const problem = { field: 'team', value: row.team, code: 'unknownTeam', message };
  return { ...row, outcome: 'invalid', problems: [problem] };
}

/** Returns the first spelling of each team name among `rows`. */
function listTeamNames(rows) {
  const namesByKey = new Map();
  for (const { team } of rows) {
    if (!namesByKey.has(toNameKey(team))) namesByKey.set(toNameKey(team), team);
  }
  return [...namesByKey.values()];
}

/** Returns `{ rows, newTeams, counts }`, where each row has its `outcome`. */
async function planImport(executor, context, parsedRows, options) {
  const skippedLines = new Set(options.skippedLines);
  const teamIds = mapTeamIds(await selectTeams(executor, context));
  const matches = matchRows(
    parsedRows.filter((row) => row.problems.length === 0 && !skippedLines.has(row.line)),
    await selectRosterCandidates(executor, context),
  );
  const needsNewTeam = (row) => isJoining(row) && row.team && !teamIds.has(toNameKey(row.team));
  const canCreateTeams = hasPermission(context.caller, 'manageTeams');

  const rows = parsedRows
    .map((row) => ({
      ...row,
      outcome: skippedLines.has(row.line) ? 'skipped' : 'invalid',
      ...matches.get(row.line),
    }))
    .map((row) => (!canCreateTeams && needsNewTeam(row) ? addUnknownTeamProblem(row) : row));
  const countRows = (outcome) => rows.filter((row) => row.outcome === outcome).length;
  return {
    rows,
    newTeams: listTeamNames(rows.filter(needsNewTeam)),
    counts: Object.fromEntries(OUTCOMES.map((outcome) => [outcome, countRows(outcome)])),
  };
}

function assertNoProblems(rows) {
  const invalidRows = rows.filter((row) => row.outcome === 'invalid');
  if (invalidRows.length === 0) return;
  const { line, problems } = invalidRows[0];
  const { field, value, message: cause } = problems[0];
  const refusal = rosterImportRefusals.ROSTER_HAS_PROBLEMS;
  const message = `${refusal.message}. Line ${line}, ${field} "${value}": ${cause}`;
  throw new RefusalError({ ...refusal, message }, { rows: invalidRows });
}

/** Creates `newTeams`, and returns a Map of name key to id for all of the season's teams. */
async function createTeams(transaction, context, newTeams) {
  const teams = await selectTeams(transaction, context);
  const palette = Object.values(TEAM_COLORS);
  const unusedColors = palette.filter((color) => teams.every((team) => team.color !== color));
  const colors = newTeams.map(
    (_name, index) => unusedColors[index] ?? palette[index % palette.length],
  );
  return mapTeamIds([...teams, ...(await insertTeams(transaction, context, newTeams, colors))]);
}

export async function previewImport(context, file, options) {
  const { layout, rows } = await readRoster(file, options);
  return { layout, ...(await planImport(context.database, context, rows, options)) };
}

export async function saveImport(context, file, options) {
  const roster = await readRoster(file, options);
  const result = await context.database.runTransaction(async (transaction) => {
    await lockRoster(transaction, context);
    const { rows, newTeams, counts } = await planImport(transaction, context, roster.rows, options);
    assertNoProblems(rows);

    const teamIds = await createTeams(transaction, context, newTeams);
    const listPeople = (outcome) =>
      rows
        .filter((row) => row.outcome === outcome)
        .map((row) => ({
          ...row,
          id: row.personId,
          teamId: row.team && teamIds.get(toNameKey(row.team)),
        }));
    const newPeople = await insertCardHolders(transaction, context, listPeople('new'));
    const joiningPeople = [...newPeople, ...listPeople('returning')];
    await upsertMemberships(transaction, context, joiningPeople);
    const details = { count: joiningPeople.length };
    await recordAudit(transaction, context, { action: 'roster.imported', details });
    return { newTeams, counts };
  });
  if (result.counts.new >= BULK_ROW_COUNT) await analyzeRosterTables(context.database);
  return result;
}
