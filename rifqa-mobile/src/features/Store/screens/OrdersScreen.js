import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeCode } from 'rifqa-core';
import { ORDER_STATUSES } from 'rifqa-core/Store';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { FilterPills } from '../../../components/forms/FilterPills';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useDebouncedValue } from '../../../services/time.hooks';
import { PersonRow } from '../../Participants/components/PersonRow';
import { StudentLookupSheet } from '../../Scan/components/StudentLookupSheet';
import { OrderRow } from '../components/OrderRow';
import { PendingOrderRow } from '../components/PendingOrderRow';
import { useOrders } from '../store.hooks';

const MAX_CODE_TEXT_LENGTH = 20;
const SEARCH_QUERY_OPTIONS = { meta: { persist: false }, gcTime: 0 };

export function OrdersScreen() {
  const { t } = useTranslation();
  // Closing a season cancels its pending orders.
  const [status, setStatus] = useState(useIsSeasonWritable() ? 'pending' : 'collected');
  const [codeText, setCodeText] = useState('');
  const [buyer, setBuyer] = useState(null);
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  const code = useDebouncedValue(normalizeCode(codeText));
  // A search covers every status, so that it also shows an order that was already collected.
  const search = buyer ? { buyerId: buyer.id } : code && { code };
  const ordersQuery = useOrders(search || { status }, search ? SEARCH_QUERY_OPTIONS : {});

  function selectBuyer({ person }) {
    setIsLookupOpen(false);
    setCodeText('');
    setBuyer(person);
  }

  return (
    <>
      <ListScreen
        title={t('orders.title')}
        query={ordersQuery}
        footer={
          <Button
            icon="qr-code"
            label={t('orders.findByCard')}
            onPress={() => setIsLookupOpen(true)}
          />
        }
        empty={
          <StateMessage
            icon="bag-check-outline"
            title={t('orders.emptyTitle')}
            message={t(code ? 'orders.noMatchMessage' : 'orders.emptyMessage')}
          />
        }
        renderItem={(order) =>
          order.status === 'pending' ? (
            <PendingOrderRow order={order} />
          ) : (
            <OrderRow order={order} subtitle={order.buyerName} />
          )
        }
      >
        {buyer ? (
          <PersonRow
            person={buyer}
            action={
              <IconButton
                icon="close"
                label={t('orders.clearStudent')}
                onPress={() => setBuyer(null)}
              />
            }
          />
        ) : (
          <SearchInput
            kind="code"
            label={t('orders.code')}
            maxLength={MAX_CODE_TEXT_LENGTH}
            value={codeText}
            onChangeText={setCodeText}
          />
        )}
        {search ? null : (
          <FilterPills
            label={t('orders.filterLabel')}
            options={ORDER_STATUSES.map((value) => ({
              value,
              label: t(`orders.filters.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        )}
      </ListScreen>
      {isLookupOpen ? (
        <StudentLookupSheet
          title={t('orders.findByCard')}
          onIdentified={selectBuyer}
          onClose={() => setIsLookupOpen(false)}
        />
      ) : null}
    </>
  );
}
