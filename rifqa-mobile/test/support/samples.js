export const SAMPLE_SEASON = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Winter season',
  city: 'Riyadh',
  lat: 24.67,
  lng: 46.69,
  timezone: 'Asia/Riyadh',
  startDate: '2020-01-01',
  endDate: '2099-01-01',
  salaryCoins: 20,
  salaryEveryDays: 7,
  nextSalaryAt: '2098-01-01T21:00:00.000Z',
  customsRatePct: 5,
  defaultCoinLimit: 100,
  defaultPointLimit: 100,
  status: 'active',
};

/** Returns a `GET /me` profile. */
export function buildPerson(role, overrides) {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    associationId: '00000000-0000-4000-8000-0000000000c1',
    associationName: 'Sample association',
    role,
    displayName: `Sample ${role}`,
    avatar: null,
    cardNumber: '12345674',
    sessionId: '00000000-0000-4000-8000-0000000000d1',
    guestExpiresAt: null,
    phoneApprovals: [],
    isHeld: false,
    withdrawnAbilities: [],
    teamId: null,
    teamName: null,
    teamColor: null,
    committeeId: null,
    committeeRole: null,
    seasonId: SAMPLE_SEASON.id,
    seasonStatus: 'active',
    timezone: SAMPLE_SEASON.timezone,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
