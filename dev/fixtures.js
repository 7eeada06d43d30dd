// Inserts the records that tests and the demo season start from, without going through routes.
import { randomBytes, randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  DAY_MS,
  DEFAULT_TIMEZONE,
  getDayInZone,
  HOUR_MS,
  MINUTE_MS,
  normalizeSearchText,
} from 'rifqa-core';
import { hashPassword } from '../rifqa-api/src/features/Auth/passwordHashing.js';
import { postCoinTxns } from '../rifqa-api/src/features/Bank/ledger.js';
import { generateCard } from '../rifqa-api/src/features/Participants/cardCodes.js';
import { signAccessToken } from '../rifqa-api/src/middleware/authentication.js';
import { createHttpClient } from './httpClient.js';

const createSuffix = () => randomBytes(4).toString('hex');
const toColumnName = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Inserts `values` (camelCase keys) into `table` and returns the row. */
export function insertRow(database, table, values) {
  const keys = Object.keys(values);
  const placeholders = keys.map((_key, index) => `$${index + 1}`);
  return database.queryRow(
    `INSERT INTO ${table} (${keys.map(toColumnName)}) VALUES (${placeholders}) RETURNING *`,
    Object.values(values),
  );
}

/** Builds records inside one association. `season` is its current season, or null. */
class AssociationFixture {
  constructor(server, row) {
    this.server = server;
    this.id = row.id;
    this.slug = row.slug;
    this.season = null;
    this.cardNumbers = new Set();
  }

  generateUniqueCard(cardCode) {
    let card;
    do {
      card = generateCard(this.server.keys, cardCode);
    } while (this.cardNumbers.has(card.cardNumber));
    this.cardNumbers.add(card.cardNumber);
    return card;
  }

  insert(table, values) {
    return insertRow(this.server.database, table, { associationId: this.id, ...values });
  }

  getTimeAfter(durationMs) {
    return new Date(this.server.clock.now().getTime() + durationMs);
  }

  async addSeason(overrides) {
    const today = getDayInZone(this.server.clock.now(), DEFAULT_TIMEZONE);
    const season = await this.insert('seasons', {
      name: 'Winter season',
      city: 'Riyadh',
      lat: 24.6877,
      lng: 46.7219,
      timezone: DEFAULT_TIMEZONE,
      startDate: addCalendarDays(today, -30),
      endDate: addCalendarDays(today, 60),
      salaryCoins: 20,
      salaryEveryDays: 7,
      nextSalaryAt: this.getTimeAfter(7 * DAY_MS),
      customsRatePct: 5,
      status: 'active',
      ...overrides,
    });
    if (season.status !== 'draft') {
      await this.server.database.execute(
        'UPDATE associations SET current_season_id = $2 WHERE id = $1',
        [this.id, season.id],
      );
      this.season = season;
    }
    return season;
  }

  addTeam(overrides) {
    return this.insert('teams', {
      seasonId: this.season.id,
      name: `Team ${createSuffix()}`,
      color: '#0D9488',
      ...overrides,
    });
  }

  addCommittee(overrides) {
    return this.insert('committees', {
      seasonId: this.season.id,
      name: `Committee ${createSuffix()}`,
      budgetMoney: '1000',
      ...overrides,
    });
  }

  /** By default the activity is in progress. */
  addActivity(overrides) {
    const startsAt = new Date(overrides?.startsAt ?? this.getTimeAfter(-10 * MINUTE_MS));
    const endsAt = new Date(startsAt.getTime() + 2 * HOUR_MS);
    return this.insert('activities', {
      seasonId: this.season.id,
      title: 'Football',
      type: 'activity',
      place: 'Main pitch',
      startsAt,
      endsAt,
      ...overrides,
    });
  }

  addStoreItem(overrides) {
    return this.insert('store_items', {
      seasonId: this.season.id,
      name: `Item ${createSuffix()}`,
      priceCoins: 10,
      stock: 10,
      ...overrides,
    });
  }

  async addCoins(personId, amount) {
    const context = {
      associationId: this.id,
      seasonId: this.season.id,
      now: this.server.clock.now(),
    };
    await this.server.database.runTransaction((transaction) =>
      postCoinTxns(transaction, context, [{ kind: 'salary', toId: personId, amount }]),
    );
  }

  async getBalance(personId) {
    const { balance } = await this.server.database.queryRow(
      'SELECT balance FROM memberships WHERE (association_id, season_id, person_id) = ($1, $2, $3)',
      [this.id, this.season.id, personId],
    );
    return balance;
  }

  /** Opens a session and returns its HTTP client. The token follows the server's clock. */
  async openSession(personId, overrides) {
    const { keys, clock, url } = this.server;
    const installId = randomUUID();
    const session = await this.insert('sessions', {
      personId,
      installId,
      createdAt: clock.now(),
      ...overrides,
    });
    const getToken = () =>
      signAccessToken(keys, { associationId: this.id, sessionId: session.id, now: clock.now() });
    return { ...createHttpClient(url, { getToken, installId }), getToken, installId };
  }

  /**
   * Returns the person's row with `cardCode` and `api`, a signed-in HTTP client (null when
   * `isSignedIn` is false). Options not named here are columns of `people`.
   */
  async addPerson(role, options = {}) {
    const {
      displayName = `${role} ${createSuffix()}`,
      cardCode,
      password,
      balance,
      teamId,
      committeeId,
      committeeRole = committeeId && 'member',
      isSignedIn = true,
      ...columns
    } = options;
    const { cardCode: plainCode, ...cardColumns } =
      role === 'admin' ? {} : this.generateUniqueCard(cardCode);
    const person = await this.insert('people', {
      role,
      displayName,
      searchName: normalizeSearchText(displayName),
      createdAt: this.server.clock.now(),
      ...cardColumns,
      ...(role === 'admin' && { email: `admin-${createSuffix()}@example.com` }),
      ...(role === 'guest' && { cardNumber: null, guestExpiresAt: this.getTimeAfter(DAY_MS) }),
      ...(password && { passwordHash: await hashPassword(password) }),
      ...columns,
    });
    if (this.season && (role === 'student' || role === 'supervisor')) {
      await this.insert('memberships', {
        seasonId: this.season.id,
        personId: person.id,
        teamId,
        committeeId,
        committeeRole,
        joinedAt: this.server.clock.now(),
      });
    }
    if (balance) await this.addCoins(person.id, balance);
    return {
      ...person,
      cardCode: plainCode,
      api: isSignedIn ? await this.openSession(person.id) : null,
    };
  }
}

/** `season` overrides the active season's columns; null creates no season. */
export async function createAssociation(server, { season, ...columns } = {}) {
  const row = await insertRow(server.database, 'associations', {
    slug: `association-${createSuffix()}`,
    name: 'Test association',
    ...columns,
  });
  const association = new AssociationFixture(server, row);
  if (season !== null) await association.addSeason(season);
  return association;
}
