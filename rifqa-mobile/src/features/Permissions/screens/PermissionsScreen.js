import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRoleAbilities, matchesSearchText } from 'rifqa-core';
import { listHeldAbilities } from 'rifqa-core/Permissions';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Tag } from '../../../components/display/Tag';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { SearchInput } from '../../../components/forms/Input';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { PhonePolicyCard } from '../components/PhonePolicyCard';
import { useStaffPermissions } from '../permissions.hooks';

function StaffRow({ person, onPress }) {
  const { t } = useTranslation();
  const heldCount = listHeldAbilities(person).length;
  const totalCount = listRoleAbilities(person.role).length;
  return (
    <ListRow
      title={person.displayName}
      leading={<AvatarPortrait avatar={person.avatar} />}
      onPress={onPress}
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Tag tone="muted" label={t(`roles.${person.role}`)} />
        {heldCount === totalCount ? (
          <Tag tone="success" label={t('permissions.full')} />
        ) : (
          <Tag tone="coin" label={t('permissions.partial', { heldCount, totalCount })} />
        )}
        {person.invitedAt ? <Tag tone="info" label={t('auth.invitation.pending')} /> : null}
      </View>
    </ListRow>
  );
}

export function PermissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const staffQuery = useStaffPermissions();
  return (
    <ListScreen
      title={t('permissions.title')}
      query={staffQuery}
      items={staffQuery.data?.items.filter((person) =>
        matchesSearchText(person.displayName, searchText),
      )}
      empty={
        <StateMessage
          icon="search-outline"
          tone="muted"
          title={t('permissions.noMatchTitle')}
          message={t('permissions.noMatchMessage')}
        />
      }
      renderItem={(person) => (
        <StaffRow
          person={person}
          onPress={() => navigation.navigate('PersonPermissions', { personId: person.id })}
        />
      )}
    >
      <PhonePolicyCard />
      <Section title={t('permissions.staff')}>
        <SearchInput
          label={t('permissions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Section>
    </ListScreen>
  );
}
