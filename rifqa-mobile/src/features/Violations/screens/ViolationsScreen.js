import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Sheet } from '../../../components/layout/Sheet';
import { usePermission } from '../../../services/accountStore';
import { useWritePermission } from '../../../services/seasonStatus';
import { PersonRow } from '../../Participants/components/PersonRow';
import { StudentLookupSheet } from '../../Scan/components/StudentLookupSheet';
import { ViolationForm } from '../components/ViolationForm';
import { ViolationRow } from '../components/ViolationRow';
import { useViolations } from '../violations.hooks';

/** Identifies the student first, then shows the form. */
function RecordViolationSheet({ onClose }) {
  const { t } = useTranslation();
  const [identification, setIdentification] = useState(null);
  const sheetProps = { title: t('violations.record'), onClose };
  if (!identification)
    return <StudentLookupSheet onIdentified={setIdentification} {...sheetProps} />;
  const { person, isLive } = identification;
  return (
    <Sheet {...sheetProps}>
      <PersonRow person={person} />
      <ViolationForm student={person} isLive={isLive} onDone={onClose} />
    </Sheet>
  );
}

export function ViolationsScreen({ navigation }) {
  const { t } = useTranslation();
  const canRecord = useWritePermission('recordViolations');
  const canOpenProfile = usePermission('followUpStudents');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recordAction = {
    icon: 'add',
    label: t('violations.record'),
    onPress: () => setIsSheetOpen(true),
  };
  const openProfile = ({ personId }) => navigation.navigate('StudentProfile', { personId });

  return (
    <>
      <ListScreen
        title={t('violations.title')}
        actions={canRecord ? <IconButton isPrimary {...recordAction} /> : null}
        query={useViolations()}
        empty={
          <StateMessage
            icon="shield-checkmark-outline"
            title={t('violations.emptyTitle')}
            {...(canRecord && { message: t('violations.emptyMessage'), action: recordAction })}
          />
        }
        renderItem={(violation) => (
          <ViolationRow
            showsStudent
            violation={violation}
            onPress={canOpenProfile ? () => openProfile(violation) : null}
          />
        )}
      />
      {isSheetOpen ? <RecordViolationSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
