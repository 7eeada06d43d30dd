import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { canManagePerson } from 'rifqa-core/Participants';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';

const isSeasonStudent = (person) => person.role === 'student' && person.seasonId !== null;

const RECORD_LINKS = [
  {
    screenName: 'StudentProfile',
    icon: 'pulse',
    permission: 'followUpStudents',
    appliesTo: isSeasonStudent,
  },
  { screenName: 'CoinHistory', icon: 'receipt', permission: 'staff', appliesTo: isSeasonStudent },
];

const MANAGEMENT_LINKS = [
  {
    screenName: 'SupervisorLimits',
    icon: 'options',
    permission: 'manageLimits',
    appliesTo: (person, viewer) =>
      person.role === 'supervisor' && person.seasonId !== null && viewer.seasonStatus === 'active',
  },
  {
    screenName: 'PersonPermissions',
    icon: 'key',
    permission: 'managePermissions',
    appliesTo: (person) => person.role !== 'student' && person.cardStatus === 'active',
  },
  {
    screenName: 'PersonalData',
    icon: 'shield-checkmark',
    permission: 'managePeople',
    appliesTo: (person, viewer) =>
      hasPermission(viewer, 'exportData') || canManagePerson(viewer, person),
  },
];

/** Links to the other screens about `person` that the viewer may open. */
export function PersonLinks({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = usePerson();
  const isCurrentSeason = useIsCurrentSeason();
  const links = [...RECORD_LINKS, ...(isCurrentSeason ? MANAGEMENT_LINKS : [])].filter(
    (link) => link.appliesTo(person, viewer) && hasPermission(viewer, link.permission),
  );
  if (links.length === 0) return null;
  return (
    <Section title={t('navigation.more')}>
      {links.map(({ screenName, icon }) => (
        <ListRow
          key={screenName}
          title={t(`participants.links.${screenName}`)}
          leading={<IconBadge icon={icon} size={38} />}
          onPress={() => navigation.navigate(screenName, { personId: person.id })}
        />
      ))}
    </Section>
  );
}
