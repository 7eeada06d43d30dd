import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { CarryOverButton } from '../../Seasons/components/SeasonActions';

const STEPS = [
  {
    countKey: 'studentCount',
    icon: 'people',
    screenName: 'RosterImport',
    permission: 'managePeople',
  },
  {
    countKey: 'supervisorCount',
    icon: 'person-add',
    screenName: 'ParticipantForm',
    params: { role: 'supervisor' },
    permission: 'managePeople',
  },
  { countKey: 'teamCount', icon: 'flag', screenName: 'Teams', permission: 'manageTeams' },
  {
    countKey: 'activityCount',
    icon: 'calendar',
    screenName: 'ActivityForm',
    permission: 'manageSchedule',
  },
];

/** Lists what the active season still lacks for its first day. */
export function SetupSteps({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = usePerson();
  const steps = STEPS.filter(
    (step) => overview[step.countKey] === 0 && hasPermission(person, step.permission),
  );
  if (steps.length === 0) return null;

  return (
    <Section title={t('overview.setupTitle')}>
      {overview.studentCount === 0 && hasPermission(person, 'manageSeasons') ? (
        <CarryOverButton />
      ) : null}
      {steps.map(({ countKey, icon, screenName, params }) => (
        <ListRow
          key={countKey}
          title={t(`overview.steps.${countKey}`)}
          leading={<IconBadge icon={icon} />}
          onPress={() => navigation.navigate(screenName, params)}
        />
      ))}
    </Section>
  );
}
