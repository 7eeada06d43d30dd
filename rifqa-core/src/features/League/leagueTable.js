const WIN_POINTS = 3;
const DRAW_POINTS = 1;

function summarizeResults({ id, name, color }, results) {
  const won = results.filter(({ scored, conceded }) => scored > conceded).length;
  const drawn = results.filter(({ scored, conceded }) => scored === conceded).length;
  const goalsFor = results.reduce((total, result) => total + result.scored, 0);
  const goalsAgainst = results.reduce((total, result) => total + result.conceded, 0);
  return {
    teamId: id,
    name,
    color,
    played: results.length,
    won,
    drawn,
    lost: results.length - won - drawn,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    points: won * WIN_POINTS + drawn * DRAW_POINTS,
  };
}

function compareStandings(first, second) {
  return (
    second.points - first.points ||
    second.goalDifference - first.goalDifference ||
    second.goalsFor - first.goalsFor
  );
}

/** Orders teams by points, goal difference, then goals. Teams equal on all three share a rank. */
export function buildLeagueTable(teams, matches) {
  const resultsByTeam = new Map(teams.map((team) => [team.id, []]));
  for (const { homeTeamId, awayTeamId, homeScore, awayScore } of matches) {
    resultsByTeam.get(homeTeamId).push({ scored: homeScore, conceded: awayScore });
    resultsByTeam.get(awayTeamId).push({ scored: awayScore, conceded: homeScore });
  }
  const standings = teams
    .map((team) => summarizeResults(team, resultsByTeam.get(team.id)))
    .sort(compareStandings);
  return standings.map((standing) => ({
    ...standing,
    rank: standings.findIndex((other) => compareStandings(other, standing) === 0) + 1,
  }));
}
