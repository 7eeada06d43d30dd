import { requireSuccess } from '../httpClient.js';

// [days from today, team index, points, reason]
const POINT_ENTRIES = [
  [-15, 1, 50, 'الفوز في مسابقة حفظ القرآن'],
  [-13, 0, 40, 'أجمل صيحة فريق'],
  [-11, 2, 30, 'ترتيب المقر بعد النشاط'],
  [-9, 3, 35, 'الحضور المبكر للصلاة'],
  [-7, 0, 30, 'الفوز في المسابقة الثقافية'],
  [-5, 1, 45, 'أفضل مشروع تطوعي'],
  [-3, 2, 40, 'التعاون في نصب الخيمة'],
  [-2, 3, 20, 'اكتمال حضور الفريق'],
  [-1, 0, 15, 'الروح الرياضية'],
];

// [days from today, home team index, away team index, home score, away score]
const MATCHES = [
  [-14, 0, 1, 3, 1],
  [-12, 2, 3, 2, 2],
  [-8, 0, 2, 1, 1],
  [-6, 1, 3, 4, 2],
  [-2, 3, 0, 0, 2],
];

export async function seedTeams({ server, teams, supervisors: [supervisor], getInstant }) {
  for (const [dayOffset, teamIndex, points, reason] of POINT_ENTRIES) {
    server.clock.set(getInstant(dayOffset, '17:30'));
    await requireSuccess(
      supervisor.api.post('/team-points', { teamId: teams[teamIndex].id, points, reason }),
    );
  }
  for (const [dayOffset, homeIndex, awayIndex, homeScore, awayScore] of MATCHES) {
    server.clock.set(getInstant(dayOffset, '17:00'));
    const match = {
      homeTeamId: teams[homeIndex].id,
      awayTeamId: teams[awayIndex].id,
      homeScore,
      awayScore,
    };
    await requireSuccess(supervisor.api.post('/league-matches', match));
  }
}
