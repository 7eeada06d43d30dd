import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Screen } from '../../../components/layout/Screen';
import { Sheet } from '../../../components/layout/Sheet';
import { QrScanner } from '../../../components/scanner/QrScanner';
import { usePermission } from '../../../services/accountStore';
import { playHaptic } from '../../../services/haptics';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useMarkPresent, useRoll } from '../../Attendance/attendance.hooks';
import { UnsentScansLink } from '../../Attendance/components/UnsentScansLink';
import { describeMarkResult, showMarkToast } from '../../Attendance/markFeedback';
import { useActivitySelection } from '../activitySelection';
import { ActivityBar } from '../components/ActivityBar';
import { ActivityPickerSheet } from '../components/ActivityPickerSheet';
import { CardCodeForm } from '../components/CardCodeForm';
import { GateResult } from '../components/GateResult';
import { KeepAwake } from '../components/KeepAwake';
import { StudentSearch } from '../components/StudentSearch';
import { StudentSheet } from '../components/StudentSheet';
import { useCardIdentifier } from '../scan.hooks';

function GateSwitch(switchProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <AppText aria-hidden variant="label">
        {t('scan.gate.switch')}
      </AppText>
      <SwitchRow isLabelHidden label={t('scan.gate.switch')} {...switchProps} />
    </View>
  );
}

function GatePanel({ hasActivity, result, marks }) {
  const { t } = useTranslation();
  if (!hasActivity) {
    return (
      <Banner
        tone="coin"
        icon="calendar"
        title={t('scan.gate.noActivityTitle')}
        message={t('scan.gate.noActivityMessage')}
      />
    );
  }
  if (result) return <GateResult result={result} mark={marks.get(result.student?.id)} />;
  return (
    <Banner
      tone="primary"
      icon="flash"
      title={t('scan.gate.readyTitle')}
      message={t('scan.gate.readyMessage')}
    />
  );
}

function CardScanner() {
  const { t } = useTranslation();
  const canTakeAttendance = usePermission('takeAttendance');
  const { activity, now, selectActivity } = useActivitySelection();
  const roll = useRoll(canTakeAttendance ? activity : null);
  const identifyCard = useCardIdentifier();
  const markPresent = useMarkPresent(activity, roll.marks);
  const [isGateSwitchOn, setIsGateSwitchOn] = useState(false);
  const [gateResult, setGateResult] = useState(null);
  const [identity, setIdentity] = useState(null);
  const [openPicker, setOpenPicker] = useState(null);
  const lastGateIdentityRef = useRef(null);
  const isGateMode = isGateSwitchOn && canTakeAttendance;
  const closePicker = () => setOpenPicker(null);

  // Sheets render above the navigator, so they would cover the next screen.
  useFocusEffect(
    useCallback(
      () => () => {
        setIdentity(null);
        setOpenPicker(null);
      },
      [],
    ),
  );

  function showGateResult(student, refusal) {
    playHaptic(describeMarkResult(refusal).haptic);
    setGateResult({ student, refusal });
  }

  function markAtGate(gateIdentity) {
    lastGateIdentityRef.current = gateIdentity;
    markPresent(gateIdentity, (refusal) => {
      // A slow answer must not replace the result of the student who stands there now.
      if (lastGateIdentityRef.current === gateIdentity)
        showGateResult(gateIdentity.student, refusal);
    });
  }

  function handleIdentity(nextIdentity) {
    if (isGateMode && activity) {
      markAtGate(nextIdentity);
    } else {
      playHaptic('success');
      setIdentity(nextIdentity);
    }
  }

  async function handleCard(card) {
    const { refusal, student, isLive } = await identifyCard(card);
    if (!refusal) handleIdentity({ student, isLive, card });
    else if (isGateMode && activity) showGateResult(null, refusal);
    else showMarkToast(refusal);
    return !refusal;
  }

  function handleStudentSelection(student) {
    closePicker();
    handleIdentity({ student, isLive: false, card: { cardCode: student.cardNumber } });
  }

  function handleActivitySelection(nextActivity) {
    closePicker();
    setGateResult(null);
    selectActivity(nextActivity);
  }

  function switchGateMode(isOn) {
    setGateResult(null);
    setIsGateSwitchOn(isOn);
  }

  function markFromSheet(sheetIdentity) {
    if (activity) markPresent(sheetIdentity, showMarkToast);
    else setOpenPicker('activity');
  }

  return (
    <Screen
      title={t('scan.title')}
      actions={
        canTakeAttendance ? <GateSwitch value={isGateMode} onChange={switchGateMode} /> : null
      }
    >
      {canTakeAttendance ? (
        <ActivityBar activity={activity} roll={roll} onPress={() => setOpenPicker('activity')} />
      ) : null}
      <QrScanner
        onScan={(token) => handleCard({ token })}
        isPaused={Boolean(identity || openPicker)}
        // The name shows a few frames before the student's sheet has slid in.
        caption={identity?.student.displayName}
        tone={gateResult ? describeMarkResult(gateResult.refusal).tone : undefined}
      />
      {isGateMode ? (
        <>
          <KeepAwake />
          <GatePanel hasActivity={Boolean(activity)} result={gateResult} marks={roll.marks} />
        </>
      ) : null}
      <UnsentScansLink />
      <CardCodeForm onSubmit={handleCard} />
      <Button
        variant="secondary"
        icon="search"
        label={t('scan.findByName')}
        onPress={() => setOpenPicker('student')}
      />

      {openPicker === 'student' ? (
        <Sheet title={t('scan.findByName')} onClose={closePicker}>
          <StudentSearch onSelect={handleStudentSelection} />
        </Sheet>
      ) : null}
      {openPicker === 'activity' ? (
        <ActivityPickerSheet
          selectedId={activity?.id}
          now={now}
          onSelect={handleActivitySelection}
          onClose={closePicker}
        />
      ) : null}
      {identity && !openPicker ? (
        <StudentSheet
          key={identity.student.id}
          identity={identity}
          mark={roll.marks.get(identity.student.id)}
          onMarkPresent={markFromSheet}
          onClose={() => setIdentity(null)}
        />
      ) : null}
    </Screen>
  );
}

export function CardScanScreen({ navigation }) {
  const { t } = useTranslation();
  const canManageSeasons = usePermission('manageSeasons');
  const seasonsAction = {
    label: t('scan.openSeasons'),
    onPress: () => navigation.navigate('Seasons'),
  };
  if (useIsSeasonWritable()) return <CardScanner />;
  return (
    <Screen title={t('scan.title')}>
      <UnsentScansLink />
      <StateMessage
        icon="scan-outline"
        title={t('scan.noSeasonTitle')}
        message={t('scan.noSeasonMessage')}
        action={canManageSeasons ? seasonsAction : undefined}
      />
    </Screen>
  );
}
