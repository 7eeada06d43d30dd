import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { REFERENCE_DAY, useFormatters } from '../../services/formatters';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useTheme } from '../layout/ThemedRoot';
import { getFieldBoxClasses } from './Input';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function toPickerDate(mode, value) {
  if (!value) return new Date();
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${REFERENCE_DAY}T${value}:00`);
}

/** The platform's picker. `value` is YYYY-MM-DD for mode 'date' and HH:mm for mode 'time'. */
export function DateTimeInput({ mode, label, value, onChange, hasError }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { formatDay, formatClockTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  // Android resets an open picker whenever its `date` changes, so this changes only on opening.
  const [initialDate, setInitialDate] = useState(() => toPickerDate(mode, value));

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(toPickerDate(mode, value));
    setIsOpen(true);
  }

  function formatValue() {
    if (!value) return t('common.choose');
    return mode === 'date' ? formatDay(value) : formatClockTime(value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={formatValue()}
        onPress={openPicker}
        className={`${getFieldBoxClasses({ hasError })} active:opacity-70`}
      >
        <AppText tone={value ? 'text' : 'muted'} className="flex-1">
          {formatValue()}
        </AppText>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="muted" size={20} />
      </Pressable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={initialDate}
        locale={i18n.language}
        isDarkModeEnabled={isDark}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(format(date, VALUE_PATTERNS[mode]));
        }}
      />
    </>
  );
}
