// Form-bound controls. Each takes BoundField's `form`, `name`, `label`, `hint` and `className`.
import { dayField } from 'rifqa-core/fields';
import { useFormatters } from '../../services/formatters';
import { DateTimeInput } from './DateTimeInput';
import { BoundField } from './BoundField';
import { Input } from './Input';
import { PillGroup } from './PillGroup';
import { SwitchRow } from './SwitchRow';

const daySchema = dayField();

export function TextField({ form, name, label, hint, className, ...inputProps }) {
  return (
    <BoundField form={form} name={name} label={label} hint={hint} className={className}>
      {({ value, onChange, hasError }) => (
        <Input
          label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          hasError={hasError}
          {...inputProps}
        />
      )}
    </BoundField>
  );
}

export function ChoiceField({ options, ...fieldProps }) {
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }) => (
        <PillGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
      )}
    </BoundField>
  );
}

export function SwitchField({ form, name, ...switchProps }) {
  return (
    <BoundField form={form} name={name}>
      {({ value, onChange }) => <SwitchRow value={value} onChange={onChange} {...switchProps} />}
    </BoundField>
  );
}

/** A YYYY-MM-DD field that shows the Hijri date as its hint. */
export function DayField(fieldProps) {
  const { formatHijriDay } = useFormatters();
  return (
    <BoundField
      hint={(day) => (daySchema.safeParse(day).success ? formatHijriDay(day) : null)}
      {...fieldProps}
    >
      {(control) => <DateTimeInput mode="date" label={fieldProps.label} {...control} />}
    </BoundField>
  );
}

/** An HH:mm field. */
export function TimeField(fieldProps) {
  return (
    <BoundField {...fieldProps}>
      {(control) => <DateTimeInput mode="time" label={fieldProps.label} {...control} />}
    </BoundField>
  );
}
