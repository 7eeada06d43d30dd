import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PENDING_ALERTS, planAlerts } from '../src/features/Alerts/index.js';
import { DAY_MS, MINUTE_MS } from '../src/index.js';

// 10:00 in Riyadh.
const NOW = Date.parse('2027-01-01T07:00:00Z');
const SEASON = {
  city: 'Riyadh',
  lat: 24.67,
  lng: 46.69,
  timezone: 'Asia/Riyadh',
  status: 'active',
};

function buildActivity(id, minutesUntilStart, status = 'scheduled') {
  const startsAt = new Date(NOW + minutesUntilStart * MINUTE_MS).toISOString();
  return { id, title: 'Football', place: 'Main pitch', startsAt, status };
}

function buildAccount(overrides) {
  return { season: SEASON, activities: [], mutedActivityIds: [], ...overrides };
}

function planKind(kind, accounts, mutedPrayers = []) {
  return planAlerts({ accounts, mutedPrayers, now: NOW }).filter((alert) => alert.kind === kind);
}

test('the adhan is planned for every prayer of the next seven days', () => {
  const ids = planKind('adhan', [buildAccount()]).map(({ id }) => id);
  assert.deepEqual(
    [ids.length, ids[0], ids.at(-1)],
    [35, 'adhan:2027-01-01:dhuhr', 'adhan:2027-01-08:fajr'],
  );
});

test('a muted prayer has no adhan', () => {
  const prayers = planKind('adhan', [buildAccount()], ['fajr']).map(({ prayer }) => prayer);
  assert.deepEqual(new Set(prayers), new Set(['dhuhr', 'asr', 'maghrib', 'isha']));
});

test('a reminder is due 10 minutes before the start', () => {
  const [reminder] = planKind('reminder', [buildAccount({ activities: [buildActivity('a', 15)] })]);
  assert.equal(reminder.date.getTime(), NOW + 5 * MINUTE_MS);
});

const ACCOUNTS_WITHOUT_REMINDER = {
  'whose reminder time has passed': { activities: [buildActivity('a', 10)] },
  'that is cancelled': { activities: [buildActivity('a', 60, 'cancelled')] },
  'that is muted': { activities: [buildActivity('a', 60)], mutedActivityIds: ['a'] },
  'of a closed season': {
    activities: [buildActivity('a', 60)],
    season: { ...SEASON, status: 'closed' },
  },
};
for (const [description, account] of Object.entries(ACCOUNTS_WITHOUT_REMINDER)) {
  test(`an activity ${description} has no reminder`, () => {
    assert.deepEqual(planKind('reminder', [buildAccount(account)]), []);
  });
}

test('siblings on one phone get the same alerts as one card', () => {
  const account = buildAccount({ activities: [buildActivity('a', 60)] });
  assert.deepEqual(
    planAlerts({ accounts: [account, account], mutedPrayers: [], now: NOW }),
    planAlerts({ accounts: [account], mutedPrayers: [], now: NOW }),
  );
});

test('a reminder that only one sibling muted stays planned', () => {
  const activities = [buildActivity('a', 60)];
  const accounts = [
    buildAccount({ activities, mutedActivityIds: ['a'] }),
    buildAccount({ activities }),
  ];
  assert.equal(planKind('reminder', accounts).length, 1);
});

test("a guest's alerts end when the code expires", () => {
  const guest = buildAccount({
    activities: [buildActivity('a', 2 * 24 * 60)],
    expiresAt: new Date(NOW + DAY_MS).toISOString(),
  });
  const alerts = planAlerts({ accounts: [guest], mutedPrayers: [], now: NOW });
  assert.equal(alerts.at(-1).id, 'adhan:2027-01-02:fajr');
});

test('only the soonest 64 alerts are planned', () => {
  // All of these reminders are due before the first adhan.
  const activities = Array.from({ length: 70 }, (_, index) => buildActivity(index, 11 + index));
  const accounts = [buildAccount({ activities: [...activities].reverse() })];
  assert.deepEqual(
    planAlerts({ accounts, mutedPrayers: [], now: NOW }).map(({ id }) => id),
    activities.slice(0, MAX_PENDING_ALERTS).map(({ id }) => `reminder:${id}`),
  );
});
