import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR_MS } from 'rifqa-core';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { CONTENT_CLASSES } from '../../../components/layout/ScreenFrame';
import { usePerson } from '../../../services/accountStore';
import { useInvalidateQueries } from '../../../services/api.hooks';
import { useMoneyAction } from '../../../services/moneyAction';
import {
  isActionExpired,
  removeAction,
  usePendingActionStore,
} from '../../../services/pendingMoneyActions';
import { useNow } from '../../../services/time.hooks';
import { showToast } from '../../../services/toast';
import { useRequestStatus } from '../bank.hooks';

/** Asks the server whether `action` committed, which is a read. Only a tap sends it again. */
function PendingAction({ action }) {
  const { t } = useTranslation();
  const invalidateQueries = useInvalidateQueries();
  const successMessage = t('moneyAction.confirmed', { description: action.description });
  const { resubmit, isPending, isDisabled } = useMoneyAction({ successMessage });
  const { data: status } = useRequestStatus(action.key);
  const isCommitted = status?.isCommitted === true;

  useEffect(() => {
    if (!isCommitted) return;
    removeAction(action);
    invalidateQueries();
    showToast(successMessage);
  }, [isCommitted, action, invalidateQueries, successMessage]);

  const statusText = status ? `\n${t('moneyAction.notRecorded')}` : '';
  return (
    <View role="status" className={`${CONTENT_CLASSES} pt-2`}>
      <Banner
        tone="coin"
        icon="hourglass"
        title={t('moneyAction.unknownTitle')}
        message={action.description + statusText}
      >
        {isDisabled ? null : (
          <View className="flex-row gap-2">
            <Button
              isCompact
              className="flex-1"
              label={t('moneyAction.resend')}
              isBusy={isPending}
              onPress={() => resubmit(action)}
            />
            <Button
              isCompact
              className="flex-1"
              variant="secondary"
              label={t('moneyAction.discard')}
              disabled={isPending || !status}
              onPress={() => removeAction(action)}
            />
          </View>
        )}
      </Banner>
    </View>
  );
}

/** Shows the account's oldest money action whose outcome is unknown. */
export function PendingActionsBanner() {
  const accountId = usePerson().id;
  const now = useNow(HOUR_MS);
  const oldestAction = usePendingActionStore(({ actions, firstAttemptKeys }) =>
    actions.find(
      (action) =>
        action.accountId === accountId &&
        !firstAttemptKeys.includes(action.key) &&
        !isActionExpired(action, now),
    ),
  );
  return oldestAction ? <PendingAction key={oldestAction.key} action={oldestAction} /> : null;
}
