import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { SOFT_BACKGROUND_CLASSES } from '../../../constants/theme';
import { useUnsentScans } from '../attendance.hooks';

/** Counts the pending and refused scans and opens their list. It is hidden when there are none. */
export function UnsentScansLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pending, refused } = useUnsentScans();
  const counts = [
    pending.length > 0 && t('attendance.unsent.pendingCount', { count: pending.length }),
    refused.length > 0 && t('attendance.unsent.refusedCount', { count: refused.length }),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  const tone = refused.length > 0 ? 'danger' : 'coin';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('UnsentScans')}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5 py-2 active:opacity-70 ${SOFT_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon name={refused.length > 0 ? 'alert-circle' : 'cloud-upload'} tone={tone} size={20} />
      <AppText variant="label" tone={tone} className="flex-1">
        {counts.join(' · ')}
      </AppText>
      <Icon name="chevron-forward" tone={tone} size={18} />
    </Pressable>
  );
}
