import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createUnlistedStudent } from 'rifqa-core/Scan';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { translateError } from '../../../services/i18n';
import { StudentRow } from '../../Scan/components/StudentRow';
import { useRoster } from '../../Scan/roster.hooks';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { useUnsentScans } from '../attendance.hooks';
import { getScanKey, removeScan, updateScan } from '../scanQueue';

function RefusalDetails({ scan }) {
  const { t } = useTranslation();

  async function discardScan() {
    const isConfirmed = await confirmAction({
      tone: 'danger',
      icon: 'trash',
      title: t('attendance.unsent.discardTitle'),
      message: t('attendance.unsent.discardMessage'),
      confirmLabel: t('forms.discard'),
    });
    if (isConfirmed) await removeScan(scan);
  }

  return (
    <>
      <AppText variant="label" tone="danger">
        {translateError({ code: scan.refusalCode })}
      </AppText>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => updateScan(scan, { state: 'pending', refusalCode: null })}
        />
        <Button isCompact variant="danger" label={t('forms.discard')} onPress={discardScan} />
      </View>
    </>
  );
}

export function UnsentScansScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { pending, refused } = useUnsentScans();
  const students = useRoster().data?.students;
  const activities = useSchedule().data?.items;

  function renderScan(scan) {
    const student = students?.find(({ id }) => id === scan.personId);
    const activity = activities?.find(({ id }) => id === scan.activityId);
    return (
      <StudentRow student={student ?? createUnlistedStudent(scan)} subtitle={activity?.title}>
        <AppText variant="caption" tone="muted">
          {formatDateTime(scan.scannedAt)}
        </AppText>
        {scan.state === 'refused' ? (
          <RefusalDetails scan={scan} />
        ) : (
          <View className="mt-1">
            <Tag tone="coin" icon="cloud-upload" label={t('attendance.unsent.pending')} />
          </View>
        )}
      </StudentRow>
    );
  }

  return (
    <ListScreen
      title={t('attendance.unsent.title')}
      query={{ data: { items: [...refused, ...pending] } }}
      getKey={getScanKey}
      renderItem={renderScan}
      empty={
        <StateMessage
          icon="cloud-done-outline"
          tone="success"
          title={t('attendance.unsent.emptyTitle')}
          message={t('attendance.unsent.emptyMessage')}
        />
      }
    >
      {pending.length > 0 ? <Banner message={t('attendance.unsent.explanation')} /> : null}
    </ListScreen>
  );
}
