import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useDebouncedValue } from '../../../services/time.hooks';
import { useAuditEntries } from '../audit.hooks';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { AuditFilterBar } from '../components/AuditFilterBar';

const EMPTY_FILTERS = { search: '', actorId: '', action: '', fromDay: '', toDay: '' };

function DayHeading({ day }) {
  const { formatDay, formatHijriDay } = useFormatters();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2 pt-1">
      <AppText role="heading" variant="strong">
        {formatDay(day)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatHijriDay(day)}
      </AppText>
    </View>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const entriesQuery = useAuditEntries(useDebouncedValue(filters));
  const isFiltered = Object.values(filters).some(Boolean);
  const clearFilters = () => setFilters(EMPTY_FILTERS);

  function renderEntry(entry, index) {
    const day = getDay(entry.createdAt);
    const isFirstOfDay =
      index === 0 || getDay(entriesQuery.data.items[index - 1].createdAt) !== day;
    return (
      <>
        {isFirstOfDay ? <DayHeading day={day} /> : null}
        <AuditEntryRow entry={entry} />
      </>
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
