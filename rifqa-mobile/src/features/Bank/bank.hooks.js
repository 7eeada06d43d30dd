import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useFormatters } from '../../services/formatters';
import { useMoneyAction } from '../../services/moneyAction';

const WALLET_POLL_INTERVAL_MS = 15_000;
const STATUS_POLL_INTERVAL_MS = 10_000;

export function useWallet() {
  const isFocused = useIsFocused();
  return useApiQuery('/me/wallet', {
    staleTime: 0,
    refetchInterval: isFocused ? WALLET_POLL_INTERVAL_MS : false,
  });
}

/** Refetches whenever `balance` changes, so that the list always explains the balance shown. */
export function useOwnTxns(balance) {
  const txnsQuery = useApiList('/me/txns');
  const { refetch } = txnsQuery;
  const lastBalanceRef = useRef(balance);
  useEffect(() => {
    if (lastBalanceRef.current !== undefined && lastBalanceRef.current !== balance) refetch();
    lastBalanceRef.current = balance;
  }, [balance, refetch]);
  return txnsQuery;
}

/** `filters` is `{ personId?, kind?, isByCaller? }`. */
export function useSeasonTxns(filters) {
  const isFiltered = Boolean(filters.personId || filters.kind);
  return useApiList('/txns', { params: filters, meta: { persist: !isFiltered } });
}

export function useClassmates(search) {
  return useApiQuery('/classmates', {
    params: { search },
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useRecipientLookup(onFound) {
  return useApiMutation((api, body) => api.post('/recipient-lookups', body), {
    onSuccess: (recipient) => onFound(recipient),
  });
}

/** `onSent` runs unless the server refused the transfer. */
export function useTransferCoins(recipient, onSent) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const describeTransfer = (key, amount) =>
    t(key, { coins: formatCoins(amount), name: recipient.displayName });
  const { submit, isDisabled } = useMoneyAction({
    path: '/transfers',
    successMessage: (txn) => describeTransfer('bank.transfer.done', txn.amount),
    onSuccess: onSent,
    onUnknown: onSent,
  });
  const transferCoins = ({ amount, fee }) =>
    submit(
      { toPersonId: recipient.id, amount, expectedFee: fee },
      { description: describeTransfer('bank.transfer.description', amount) },
    );
  return { transferCoins, isDisabled };
}

export function useUndoTxn(txnId, onSent) {
  const { t } = useTranslation();
  return useMoneyAction({
    path: `/txns/${txnId}/undo`,
    successMessage: t('bank.undo.done'),
    onSuccess: onSent,
    onUnknown: onSent,
  });
}

export function useRequestStatus(key) {
  return useApiQuery('/me/request-status', {
    params: { key },
    staleTime: 0,
    gcTime: 0,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

export function useCoinSupply() {
  return useApiQuery('/coin-supply');
}
