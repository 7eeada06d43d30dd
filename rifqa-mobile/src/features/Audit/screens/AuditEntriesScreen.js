import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR_MS } from 'rifqa-core';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useDebouncedValue, useNow } from '../../../services/time.hooks';
import { DayHeading } from '../../Schedule/components/DayHeading';
import { useAuditEntries } from '../audit.hooks';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { AuditFilterBar } from '../components/AuditFilterBar';

const EMPTY_FILTERS = { search: '', actorId: '', action: '', fromDay: '', toDay: '' };

export function AuditEntriesScreen() {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const today = getDay(useNow(HOUR_MS));
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const entriesQuery = useAuditEntries(useDebouncedValue(filters));
  const isFiltered = Object.values(filters).some(Boolean);
  const clearFilters = () => setFilters(EMPTY_FILTERS);

  function renderEntry(entry, index) {
    const day = getDay(entry.createdAt);
    const isFirstOfDay =
      index === 0 || getDay(entriesQuery.data.items[index - 1].createdAt) !== day;
    return (
      <View className="gap-2.5">
        {isFirstOfDay ? <DayHeading day={day} today={today} /> : null}
        <AuditEntryRow entry={entry} />
      </View>
    );
  }

  return (
    <ListScreen
      title={t('audit.title')}
      query={entriesQuery}
      getKey={(entry) => String(entry.seq)}
      renderItem={renderEntry}
      empty={
        isFiltered ? (
          <StateMessage
            icon="search-outline"
            tone="muted"
            title={t('audit.noMatch')}
            action={{ label: t('audit.showAll'), onPress: clearFilters }}
          />
        ) : (
          <StateMessage
            icon="footsteps-outline"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        )
      }
    >
      <AuditFilterBar
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
        onClear={isFiltered ? clearFilters : null}
      />
    </ListScreen>
  );
}
