import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLeagueTable } from 'rifqa-core/League';

const TEAMS = ['a', 'b', 'c'].map((id) => ({ id, name: id, color: '#000000' }));

function buildTable(...results) {
  const matches = results.map(([homeTeamId, homeScore, awayScore, awayTeamId]) => ({
    homeTeamId,
    homeScore,
    awayScore,
    awayTeamId,
  }));
  return buildLeagueTable(TEAMS, matches);
}

const listRanks = (table) => table.map(({ rank, teamId }) => `${rank}${teamId}`);

test('a win is 3 points, a draw 1 and a loss 0', () => {
  const [first] = buildTable(['a', 3, 0, 'b'], ['c', 1, 1, 'a'], ['b', 2, 1, 'a']);
  assert.deepEqual(first, {
    teamId: 'a',
    name: 'a',
    color: '#000000',
    rank: 1,
    played: 3,
    won: 1,
    drawn: 1,
    lost: 1,
    goalsFor: 5,
    goalsAgainst: 3,
    goalDifference: 2,
    points: 4,
  });
});

test('goal difference decides before goals', () => {
  assert.deepEqual(listRanks(buildTable(['a', 5, 4, 'c'], ['b', 2, 0, 'c'])), ['1b', '2a', '3c']);
});

test('goals decide between equal goal differences', () => {
  assert.deepEqual(listRanks(buildTable(['a', 1, 0, 'c'], ['b', 3, 2, 'c'])), ['1b', '2a', '3c']);
});

test('teams equal on every criterion share a rank', () => {
  assert.deepEqual(listRanks(buildTable(['a', 1, 1, 'b'])), ['1a', '1b', '3c']);
});
