import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { useWritePermission } from '../../../services/seasonStatus';
import { showToast } from '../../../services/toast';
import { PeoplePickerSheet } from '../../Participants/components/PeoplePickerSheet';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useAddMembers } from '../committees.hooks';
import { MemberSheet } from './MemberSheet';

function AddMembersSheet({ committeeId, onClose }) {
  const { t } = useTranslation();
  const addMembers = useAddMembers(committeeId, onClose);

  function submitSelection(people) {
    if (people.length === 0) onClose();
    else if (people.some((person) => person.role === 'admin'))
      showToast(t('committees.adminsExcluded'), 'info');
    else addMembers.mutate(people.map((person) => person.id));
  }

  return (
    <PeoplePickerSheet
      title={t('committees.addMembers')}
      role={null}
      onDone={submitSelection}
      onClose={onClose}
    />
  );
}

export function MemberList({ committee }) {
  const { t } = useTranslation();
  const canManage = useWritePermission('manageTeams');
  const [isAdding, setIsAdding] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <View className="gap-2.5">
      {committee.members.length === 0 ? (
        <StateMessage
          icon="people-outline"
          title={t('committees.noMembersTitle')}
          message={t('committees.noMembersMessage')}
        />
      ) : null}
      {committee.members.map((member) => (
        <PersonRow
          key={member.id}
          person={member}

          onPress={canManage ? () => setSelectedMember(member) : undefined}
        >
          {member.committeeRole === 'treasurer' ? (
            <View className="mt-1.5">
              <Tag tone="coin" icon="key" label={t('committees.treasurer')} />
            </View>
          ) : null}
        </PersonRow>
      ))}
      {canManage ? (
        <>
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('committees.addMembers')}
            onPress={() => setIsAdding(true)}
          />
          <AppText variant="caption" tone="muted" align="center">
            {t('committees.addMembersHint')}
          </AppText>
        </>
      ) : null}
      {isAdding ? (
        <AddMembersSheet committeeId={committee.id} onClose={() => setIsAdding(false)} />
      ) : null}
      {selectedMember ? (
        <MemberSheet
          committeeId={committee.id}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      ) : null}
    </View>
  );
}
