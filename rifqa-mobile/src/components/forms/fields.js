// Form-bound controls. Each takes FormField's `form`, `name`, `label`, `hint` and `className`.
import { dayField } from 'rifqa-core/fields';
import { useFormatters } from '../../services/formatters';
import { DateTimeInput } from './DateTimeInput';
import { FormField } from './FormField';
import { Input } from './Input';
import { PillGroup } from './PillGroup';
import { SwitchRow } from './SwitchRow';

const daySchema = dayField();

export function TextField({ form, name, label, hint, className, ...inputProps }) {
  return (
    <FormField form={form} name={name} label={label} hint={hint} className={className}>
      {({ value, onChange, hasError }) => (
        <Input
          label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          hasError={hasError}
          {...inputProps}
        />
      )}
    </FormField>
  );
}

export function ChoiceField({ options, ...fieldProps }) {
  return (
    <FormField {...fieldProps}>
      {({ value, onChange }) => (
        <PillGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}

export function SwitchField({ form, name, ...switchProps }) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange }) => <SwitchRow value={value} onChange={onChange} {...switchProps} />}
    </FormField>
  );
}

/** A YYYY-MM-DD field that shows the Hijri date as its hint. */
export function DayField(fieldProps) {
  const { formatHijriDay } = useFormatters();
  return (
    <FormField
      hint={(day) => (daySchema.safeParse(day).success ? formatHijriDay(day) : null)}
      {...fieldProps}
    >
      {(control) => <DateTimeInput mode="date" label={fieldProps.label} {...control} />}
    </FormField>
  );
}

/** An HH:mm field. */
export function TimeField(fieldProps) {
  return (
    <FormField {...fieldProps}>
      {(control) => <DateTimeInput mode="time" label={fieldProps.label} {...control} />}
    </FormField>
  );
}
