import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { SearchInput } from '../../../components/forms/Input';
import { usePeople } from '../participants.hooks';

// Keeps the sheet's height steady while the results change.
const MIN_HEIGHT_RATIO = 0.6;

/** Searches the season's active people, and shows each result with `renderPerson(person)`. */
export function PersonSearch({ role, renderPerson }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const peopleQuery = usePeople({ search, role, status: 'active' });

  function renderResults({ items }) {
    if (items.length === 0) {
      return (
        <StateMessage
          icon="search-outline"
          tone="muted"
          title={t('participants.noMatchTitle')}
          message={t('participants.noMatchMessage')}
        />
      );
    }
    return items.map((person) => <Fragment key={person.id}>{renderPerson(person)}</Fragment>);
  }

  return (
    <>
      <SearchInput
        label={t('participants.search')}
        placeholder={t('participants.searchPlaceholder')}
        value={search}
        onChangeText={setSearch}
      />
      <View className="gap-2.5" style={{ minHeight: height * MIN_HEIGHT_RATIO }}>
        <QueryView query={peopleQuery}>{renderResults}</QueryView>
        {peopleQuery.hasNextPage ? (
          <Button
            variant="plain"
            label={t('participants.showMore')}
            isBusy={peopleQuery.isFetchingNextPage}
            onPress={peopleQuery.fetchNextPage}
          />
        ) : null}
      </View>
    </>
  );
}
