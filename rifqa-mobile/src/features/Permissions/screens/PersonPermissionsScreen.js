import { useTranslation } from 'react-i18next';
import { hasPermission, listRoleAbilities } from 'rifqa-core';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { InvitationBanner } from '../../Auth/components/InvitationBanner';
import { SavedSwitch } from '../components/SavedSwitch';
import { useSetAbility, useStaffPermissions } from '../permissions.hooks';

const SUPERVISION_ABILITIES = listRoleAbilities('supervisor');
const ADMINISTRATION_ABILITIES = listRoleAbilities('admin').filter(
  (ability) => !SUPERVISION_ABILITIES.includes(ability),
);

function AbilitySwitch({ person, ability }) {
  const { t } = useTranslation();
  const caller = usePerson();
  const setAbility = useSetAbility(person.id, ability);
  const label = t(`permissions.abilities.${ability}`);
  const isGranted = hasPermission(person, ability);
  const isLocked = !isGranted && !hasPermission(caller, ability);
  const ownWarning = {
    title: t('permissions.ownTitle', { ability: label }),
    message: t('permissions.ownMessage'),
  };
  return (
    <SavedSwitch
      label={label}
      hint={isLocked ? t('permissions.notHeld') : null}
      value={isGranted}
      disabled={isLocked}
      mutation={setAbility}
      offWarning={person.id === caller.id ? ownWarning : null}
    />
  );
}

function AbilitySection({ title, person, abilities }) {
  return (
    <Section title={title}>
      <Card className="gap-1.5">
        {abilities.map((ability) => (
          <AbilitySwitch key={ability} person={person} ability={ability} />
        ))}
      </Card>
    </Section>
  );
}

export function PersonPermissionsScreen({ route }) {
  const { t } = useTranslation();
  const staffQuery = useStaffPermissions();
  return (
    <RecordLoader title={t('permissions.title')} query={staffQuery} id={route.params.personId}>
      {(person) => (
        <Screen title={person.displayName} subtitle={t('permissions.immediate')}>
          <InvitationBanner person={person} />
          {person.role === 'admin' ? (
            <AbilitySection
              title={t('permissions.administration')}
              person={person}
              abilities={ADMINISTRATION_ABILITIES}
            />
          ) : null}
          <AbilitySection
            title={t('permissions.supervision')}
            person={person}
            abilities={SUPERVISION_ABILITIES}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
