import { useTranslation } from 'react-i18next';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { ListRow } from '../../../components/layout/ListRow';

/** A ListRow with the person's portrait. `subtitle` defaults to their role and team. */
export function PersonRow({ person, subtitle, ...rowProps }) {
  const { t } = useTranslation();
  const roleAndTeam = [person.role && t(`roles.${person.role}`), person.teamName];
  return (
    <ListRow
      title={person.displayName}
      subtitle={subtitle ?? roleAndTeam.filter(Boolean).join(' · ')}
      leading={<AvatarPortrait avatar={person.avatar} />}
      {...rowProps}
    />
  );
}
