import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DayField, SwitchField } from '../../../components/forms/fields';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function RepeatFields({ form }) {
  const { t } = useTranslation();
  const isRepeated = useStore(form.store, (state) => state.values.isRepeated);
  return (
    <>
      <SwitchField form={form} name="isRepeated" label={t('schedule.repeat')} />
      {isRepeated ? (
        <>
          <ChoiceField
            form={form}
            name="repeat.weekdays"
            label={t('schedule.repeatOn')}
            options={WEEKDAYS.map((value) => ({ value, label: t(`schedule.weekdays.${value}`) }))}
          />
          <DayField form={form} name="repeat.until" label={t('schedule.repeatUntil')} />
        </>
      ) : null}
    </>
  );
}
