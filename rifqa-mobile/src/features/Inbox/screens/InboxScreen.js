import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { FilterPills } from '../../../components/forms/FilterPills';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { usePermission } from '../../../services/accountStore';
import { PhoneApprovalRow } from '../../Auth/components/PhoneApprovalRow';
import { PendingExcuseCard } from '../../Excuses/components/PendingExcuseCard';
import { PendingOrderRow } from '../../Store/components/PendingOrderRow';
import { formatItemCount, useInboxSections } from '../inbox.hooks';

const POLL_INTERVAL_MS = 20_000;
const ITEM_RENDERERS = {
  phones: (approval) => <PhoneApprovalRow approval={approval} />,
  excuses: (excuse) => <PendingExcuseCard excuse={excuse} />,
  orders: (order) => <PendingOrderRow order={order} />,
};
const COMPLETE_QUERY = { data: { items: [] } };

const getRowKey = ({ section, item }) => `${section.kind}:${item?.id}`;

/** A row without an item is a section's heading, with the error if that section failed. */
function InboxRow({ section, item }) {
  const { t } = useTranslation();
  if (item) return ITEM_RENDERERS[section.kind](item);
  return (
    <Section title={t(`inbox.headings.${section.kind}`)}>
      <QueryView query={section.query}>{() => null}</QueryView>
    </Section>
  );
}

/** Returns the query whose state and paging the list as a whole follows. */
function selectListQuery(sections) {
  const section =
    sections.find(({ query }) => query.hasNextPage) ?? sections.find(({ query }) => !query.data);
  return section?.query ?? COMPLETE_QUERY;
}

function buildRows(sections) {
  if (sections.every(({ items }) => items.length === 0)) return [];
  return sections
    .filter(({ items, query }) => items.length > 0 || (query.isError && !query.data))
    .flatMap((section) => [{ section }, ...section.items.map((item) => ({ section, item }))]);
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const canDecideExcuses = usePermission('decideExcuses');
  const isFocused = useIsFocused();
  const sections = useInboxSections({ refetchInterval: isFocused ? POLL_INTERVAL_MS : false });
  const [selectedKind, setSelectedKind] = useState(null);
  const filledSections = sections.filter(({ items }) => items.length > 0);
  const selectedSection = filledSections.find(({ kind }) => kind === selectedKind);
  const visibleSections = selectedSection ? [selectedSection] : sections;
  const filterOptions = filledSections.map((section) => ({
    value: section.kind,
    label: `${t(`inbox.filters.${section.kind}`)} ${formatItemCount([section])}`,
  }));

  return (
    <ListScreen
      title={t('inbox.title')}
      actions={
        canDecideExcuses ? (
          <IconButton
            icon="archive-outline"
            label={t('excuses.decidedTitle')}
            onPress={() => navigation.navigate('DecidedExcuses')}
          />
        ) : null
      }
      query={selectListQuery(visibleSections)}
      items={buildRows(visibleSections)}
      getKey={getRowKey}
      renderItem={(row) => <InboxRow {...row} />}
      empty={
        <StateMessage
          icon="checkmark-done"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
    >
      {filterOptions.length > 1 ? (
        <FilterPills
          label={t('inbox.filter')}
          options={[{ value: null, label: t('common.all') }, ...filterOptions]}
          value={selectedSection?.kind ?? null}
          onChange={setSelectedKind}
        />
      ) : null}
    </ListScreen>
  );
}
