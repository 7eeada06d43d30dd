import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../../components/display/Tag';

const FLAG_STYLES = {
  repeatedAbsence: { tone: 'danger', icon: 'calendar' },
  unrewarded: { tone: 'coin', icon: 'sparkles' },
  openNote: { tone: 'info', icon: 'document-text' },
  pendingOrder: { tone: 'primary', icon: 'bag-handle' },
};

export function FlagTags({ flags, className = '' }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      {flags.map((flag) => (
        <Tag key={flag} label={t(`followUp.flags.${flag}`)} {...FLAG_STYLES[flag]} />
      ))}
    </View>
  );
}
