import { normalizeSearchText } from 'rifqa-core';

/** Names that differ only in spelling, spacing or punctuation have one key. */
export const toNameKey = (name) => normalizeSearchText(name ?? '').replace(/[ \p{P}]/gu, '');

// From the strongest evidence to the weakest. Each rule names what must be equal besides the name.
const MATCH_RULES = [
  { keys: ['phone', 'email', 'teamKey', 'role'], accepts: () => true },
  { keys: ['phone'], accepts: (row) => row.phone !== null },
  { keys: ['email'], accepts: (row) => row.email !== null },
  { keys: ['teamKey'], accepts: hasCompatibleContacts },
  { keys: [], accepts: hasCompatibleContacts },
];

function hasCompatibleContacts(row, person) {
  return ['phone', 'email'].every((key) => !row[key] || !person[key] || row[key] === person[key]);
}

function toIdentity(record) {
  return { ...record, nameKey: toNameKey(record.displayName), teamKey: toNameKey(record.team) };
}

const getGroupKey = (identity, keys) =>
  [identity.nameKey, ...keys.map((key) => identity[key])].join('\n');

function groupIdentities(identities, keys) {
  const groups = new Map();
  for (const identity of identities) {
    const groupKey = getGroupKey(identity, keys);
    if (!groups.has(groupKey)) groups.set(groupKey, []);
    groups.get(groupKey).push(identity);
  }
  return groups;
}

/** Returns a Map of line to person. A person matches one row at most, so namesakes stay apart. */
function pairRowsWithPeople(rows, people) {
  const peopleByLine = new Map();
  const unpairedPeople = new Set(people);
  for (const { keys, accepts } of MATCH_RULES) {
    const groups = groupIdentities(unpairedPeople, keys);
    for (const row of rows.filter(({ line }) => !peopleByLine.has(line))) {
      const person = groups
        .get(getGroupKey(row, keys))
        ?.find((candidate) => unpairedPeople.has(candidate) && accepts(row, candidate));
      if (person) {
        peopleByLine.set(row.line, person);
        unpairedPeople.delete(person);
      }
    }
  }
  return peopleByLine;
}

/**
 * Decides what importing does with each of `rows`, given the association's `people`.
 * Returns a Map of line to `{ outcome, personId?, isLikelyDuplicate? }`, where `outcome` is:
 * - new: a new person. `isLikelyDuplicate` when someone else has the same name.
 * - returning: someone from an earlier season, who joins this one
 * - existing: someone who is in the season already
 * - repeated: equal to an earlier row
 */
export function matchRows(rows, people) {
  const rowGroups = groupIdentities(rows.map(toIdentity), MATCH_RULES[0].keys);
  const distinctRows = [...rowGroups.values()].map(([firstRow]) => firstRow);
  const knownPeople = people.map(toIdentity);
  const peopleByLine = pairRowsWithPeople(distinctRows, knownPeople);
  const takenNames = new Set(knownPeople.map((person) => person.nameKey));

  const matches = new Map(rows.map((row) => [row.line, { outcome: 'repeated' }]));
  for (const { line, nameKey } of distinctRows) {
    const person = peopleByLine.get(line);
    if (person) {
      const outcome = person.isInSeason ? 'existing' : 'returning';
      matches.set(line, { outcome, personId: person.id });
    } else {
      matches.set(line, { outcome: 'new', isLikelyDuplicate: takenNames.has(nameKey) });
      takenNames.add(nameKey);
    }
  }
  return matches;
}
