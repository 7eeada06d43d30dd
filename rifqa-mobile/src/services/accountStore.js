import { createContext, useContext } from 'react';
import { hasPermission } from 'rifqa-core';
import { deleteTokens, writeTokens } from './credentials';
import { createPersistedStore } from './persistedStore';
import { deleteQueryCache } from './queryCache';

/**
 * `accounts` maps the id of each person signed in on this device to their `GET /me` profile.
 * `pendingRevocations` lists sessions that were signed out here and still exist on the server.
 * `viewedSeason` is set while an admin reads a season other than the current one.
 */
export const useAccountStore = createPersistedStore(
  'accounts',
  { accounts: {}, activeAccountId: null, pendingRevocations: [], viewedSeason: null },
  { partialize: ({ viewedSeason, ...persistedState }) => persistedState },
);

export const PersonContext = createContext(null);

/** Returns the active account's profile, or null when signed out. */
export function usePerson() {
  return useContext(PersonContext);
}

export function usePermission(permission) {
  return hasPermission(usePerson(), permission);
}

/** Returns the stored profile of `accountId`, or undefined when it is not signed in. */
export function getAccount(accountId) {
  return useAccountStore.getState().accounts[accountId];
}

/** Stores a sign-in response and makes its person the active account. */
export async function addAccount({ person, ...tokens }) {
  await writeTokens(person.id, tokens);
  useAccountStore.setState(({ accounts }) => ({ accounts: { ...accounts, [person.id]: person } }));
  switchAccount(person.id);
}

/** A child may hold the phone, so an inactive staff account opens only through a new sign-in. */
export function isLockedWhenInactive({ role }) {
  return role === 'admin' || role === 'supervisor';
}

export function switchAccount(accountId) {
  useAccountStore.setState({ activeAccountId: accountId, viewedSeason: null });
}

/** Ignores a `person` who has signed out since the profile was requested. */
export function updateAccount(person) {
  const { accounts } = useAccountStore.getState();
  if (accounts[person.id])
    useAccountStore.setState({ accounts: { ...accounts, [person.id]: person } });
}

export async function removeAccount(accountId) {
  useAccountStore.setState((state) => {
    const { [accountId]: _removed, ...accounts } = state.accounts;
    if (state.activeAccountId !== accountId) return { accounts };
    const nextAccount = Object.values(accounts).find((account) => !isLockedWhenInactive(account));
    return { accounts, activeAccountId: nextAccount?.id ?? null, viewedSeason: null };
  });
  await Promise.all([deleteTokens(accountId), deleteQueryCache(accountId)]);
}

export function addPendingRevocation({ associationId, sessionId }) {
  useAccountStore.setState(({ pendingRevocations }) => ({
    pendingRevocations: [...pendingRevocations, { associationId, sessionId }],
  }));
}

export function removePendingRevocation({ sessionId }) {
  useAccountStore.setState(({ pendingRevocations }) => ({
    pendingRevocations: pendingRevocations.filter((pending) => pending.sessionId !== sessionId),
  }));
}

/** Pass `{ id, name }` to read that season, or null to return to the current one. */
export function setViewedSeason(viewedSeason) {
  useAccountStore.setState({ viewedSeason });
}
