import { useTranslation } from 'react-i18next';
import { BoundField } from './BoundField';
import { Input } from './Input';
import { PillGroup } from './PillGroup';

/** A TextField with `suggestions` (strings) that fill it with one tap. */
export function SuggestedTextField({ suggestions, kind, ...fieldProps }) {
  const { t } = useTranslation();
  const options = suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }));
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <>
          <PillGroup options={options} value={value} onChange={onChange} />
          <Input
            label={fieldProps.label}
            kind={kind}
            placeholder={t('forms.typeYourOwn')}
            value={value}
            onChangeText={onChange}
            hasError={hasError}
          />
        </>
      )}
    </BoundField>
  );
}
