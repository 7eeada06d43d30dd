import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../display/AppText';

/** A label above a control, with its error (`{ code, limit? }`) or else its hint below. */
export function FieldFrame({ label, hint, error, className = '', children }) {
  const { t } = useTranslation();
  const note = error
    ? t([`fieldErrors.${error.code}`, 'fieldErrors.invalid'], { replace: error })
    : hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {note ? (
        <AppText variant="caption" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/**
 * Binds field `name` of `form` to `children({ value, onChange, hasError })`.
 * `hint` is text, or a function of the value.
 */
export function BoundField({ form, name, hint, children, ...frameProps }) {
  return (
    <form.Field name={name}>
      {({ state, handleChange }) => (
        <FieldFrame
          {...frameProps}
          hint={typeof hint === 'function' ? hint(state.value) : hint}
          error={state.meta.errors[0]}
        >
          {children({
            value: state.value,
            onChange: handleChange,
            hasError: state.meta.errors.length > 0,
          })}
        </FieldFrame>
      )}
    </form.Field>
  );
}
