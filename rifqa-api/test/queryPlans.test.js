// Counts the rows that bulk statements read for an association that is newer than the statistics.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAssociation } from '../../dev/fixtures.js';
import { postCoinTxns } from '../src/features/Bank/ledger.js';
import { selectActiveStudentIds } from '../src/features/Bank/recipients.queries.js';
import { selectStudentFlags } from '../src/features/FollowUp/followUp.queries.js';
import { readExportBatches } from '../src/features/Reports/reports.queries.js';
import { selectRosterStudents } from '../src/features/Scan/scan.queries.js';
import { startTestServer } from './support/testServer.js';

const STUDENT_COUNT = 300;
const MAX_READS_PER_STUDENT = 40;

const INSERT_STUDENTS = `
  WITH student AS (
    INSERT INTO people (association_id, role, display_name, search_name)
    SELECT $1, 'student', number, number FROM generate_series(1, ${STUDENT_COUNT}) number
    RETURNING id
  )
  INSERT INTO memberships (association_id, season_id, person_id) SELECT $1, $2, id FROM student`;

const SELECT_READ_COUNT = `
  SELECT sum(seq_tup_read + idx_tup_fetch)::bigint AS read_count FROM pg_stat_xact_user_tables
  WHERE relname IN ('people', 'memberships')`;

const server = await startTestServer();
const { database } = server;

async function createRosterContext() {
  const association = await createAssociation(server);
  await database.execute(INSERT_STUDENTS, [association.id, association.season.id]);
  return { associationId: association.id, seasonId: association.season.id, now: new Date() };
}

for (let index = 0; index < 4; index += 1) await createRosterContext();
await database.execute('ANALYZE people, memberships');
const context = await createRosterContext();

async function paySalary(transaction) {
  const studentIds = await selectActiveStudentIds(transaction, context);
  const entries = studentIds.map((toId) => ({ kind: 'salary', toId, amount: 1 }));
  await postCoinTxns(transaction, context, entries);
}

function countRowReads(runOperation) {
  return database.runTransaction(async (transaction) => {
    const initial = await transaction.queryRow(SELECT_READ_COUNT);
    await runOperation(transaction, context);
    return (await transaction.queryRow(SELECT_READ_COUNT)).readCount - initial.readCount;
  });
}

const OPERATIONS = {
  salary: paySalary,
  'gate roster': selectRosterStudents,
  'flag list': (transaction) => selectStudentFlags(transaction, context, null),
  export: (transaction) => readExportBatches(transaction, context, 'participants').next(),
};

for (const [name, runOperation] of Object.entries(OPERATIONS)) {
  test(`a new association's ${name} reads a bounded number of rows per student`, async () => {
    const readCount = await countRowReads(runOperation);
    assert.ok(
      readCount >= STUDENT_COUNT && readCount <= STUDENT_COUNT * MAX_READS_PER_STUDENT,
      `Read ${readCount} rows for ${STUDENT_COUNT} students`,
    );
  });
}
