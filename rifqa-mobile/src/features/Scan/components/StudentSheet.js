import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { TileGrid } from '../../../components/layout/TileGrid';
import { usePerson } from '../../../services/accountStore';
import { useIsOnline } from '../../../services/connectivity';
import { translateError } from '../../../services/i18n';
import { GrantCoinsForm } from '../../Allowance/components/GrantCoinsForm';
import { SellForm } from '../../Counter/components/SellForm';
import { TeamPointsForm } from '../../Teams/components/TeamPointsForm';
import { ViolationForm } from '../../Violations/components/ViolationForm';
import { useCardConfirmation } from '../scan.hooks';
import { StudentRow } from './StudentRow';
import { StudentSummary } from './StudentSummary';

function StudentTeamPointsForm({ student, onDone }) {
  return <TeamPointsForm teamId={student.teamId ?? undefined} onDone={onDone} />;
}

const ACTIONS = [
  { name: 'grant', icon: 'gift', permission: 'grantCoins', Form: GrantCoinsForm },
  { name: 'sell', icon: 'basket', permission: 'sellAtCounter', Form: SellForm },
  { name: 'points', icon: 'trophy', permission: 'addTeamPoints', Form: StudentTeamPointsForm },
  { name: 'violation', icon: 'warning', permission: 'recordViolations', Form: ViolationForm },
];

/**
 * The card of `identity` (`{ student, isLive, card }`) and what can be done with it. It shows what
 * the phone knows at once; the actions that need the server wait for it to confirm the card.
 */
export function StudentSheet({ identity, mark, onMarkPresent, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = usePerson();
  const isOnline = useIsOnline();
  const { data: confirmed, error } = useCardConfirmation(identity.card);
  const [openAction, setOpenAction] = useState(null);
  const student = confirmed?.person ?? identity.student;
  const isRefused = error?.status === 404 || error?.status === 409;
  const isLive = !isRefused && (confirmed?.live ?? identity.isLive);
  const closeAction = () => setOpenAction(null);

  if (openAction) {
    return (
      <Sheet title={t(`scan.sheet.${openAction.name}`)} onClose={onClose}>
        <StudentRow student={student} />
        <openAction.Form student={student} isLive={isLive} onDone={closeAction} />
        <Button isCompact variant="plain" label={t('scan.sheet.back')} onPress={closeAction} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('scan.sheet.title')} onClose={onClose}>
      <StudentSummary
        student={student}
        isLive={isLive}
        flags={confirmed?.flags ?? identity.student.flags}
        mark={mark}
      />
      {isOnline && error ? (
        <Banner tone="danger" icon="alert-circle" title={translateError(error)} />
      ) : null}
      {hasPermission(person, 'takeAttendance') ? (
        <Button
          icon="checkmark-circle"
          label={t('attendance.markPresent')}
          disabled={isRefused}
          onPress={() => onMarkPresent({ ...identity, isLive })}
        />
      ) : null}
      <TileGrid>
        {ACTIONS.filter(({ permission }) => hasPermission(person, permission)).map((action) => (
          <Button
            key={action.name}
            isCompact
            variant="secondary"
            className="grow py-3"
            icon={action.icon}
            label={t(`scan.sheet.${action.name}`)}
            disabled={!isOnline || !confirmed}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </TileGrid>
      {isOnline ? null : <Banner icon="cloud-offline" message={t('scan.sheet.offline')} />}
      {isOnline && hasPermission(person, 'followUpStudents') ? (
        <Button
          isCompact
          variant="plain"
          label={t('scan.sheet.profile')}
          onPress={() => navigation.navigate('StudentProfile', { personId: student.id })}
        />
      ) : null}
    </Sheet>
  );
}
