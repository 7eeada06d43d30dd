import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesSearchText } from 'rifqa-core';
import { AppText } from '../../../components/display/AppText';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { SearchInput } from '../../../components/forms/Input';
import { Pill } from '../../../components/forms/PillGroup';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { useStoreItems } from '../../Store/store.hooks';
import { useBasket, useCounterSale } from '../counter.hooks';
import { BasketItemRow } from './BasketItemRow';

// More pills than this would push the charge button out of the sheet.
const MAX_VISIBLE_ITEMS = 12;

function ItemPicker({ items, basket }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = items.filter((item) => matchesSearchText(item.name, searchText));
  const isInBasket = (item) => basket.getQuantity(item) > 0;
  return (
    <>
      {items.length > MAX_VISIBLE_ITEMS ? (
        <SearchInput
          label={t('counter.searchItems')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      {matches.length === 0 ? <AppText tone="muted">{t('counter.noMatch')}</AppText> : null}
      <View role="group" aria-label={t('counter.pickItems')} className="flex-row flex-wrap gap-2">
        {matches.slice(0, MAX_VISIBLE_ITEMS).map((item) => (
          <Pill
            key={item.id}
            role="checkbox"
            label={item.name}
            isSelected={isInBasket(item)}
            onPress={() => basket.setQuantity(item, isInBasket(item) ? 0 : 1)}
          />
        ))}
      </View>
    </>
  );
}

function BasketForm({ items, student, isLive, onDone }) {
  const { t } = useTranslation();
  const basket = useBasket(items);
  const sale = useCounterSale(basket, () => onDone());

  async function chargeStudent() {
    if (isLive || (await sale.confirmSale(student, isLive))) await sale.submitSale(student);
  }

  if (items.length === 0) {
    return <StateMessage icon="pricetags-outline" title={t('counter.nothingInStock')} />;
  }
  return (
    <View className="gap-3">
      <MoneyOfflineBanner />
      <ItemPicker items={items} basket={basket} />
      {basket.lines.map((line) => (
        <BasketItemRow key={line.id} basket={basket} item={line} />
      ))}
      <Button
        label={basket.isEmpty ? t('counter.pickItems') : sale.chargeLabel}
        isBusy={sale.isPending}
        disabled={basket.isEmpty || sale.isDisabled}
        onPress={chargeStudent}
      />
    </View>
  );
}

/** Sells to an identified `student`. It renders inside a Sheet. */
export function SellForm(props) {
  return (
    <QueryView query={useStoreItems()}>
      {({ items }) => <BasketForm items={items.filter((item) => item.stock > 0)} {...props} />}
    </QueryView>
  );
}
