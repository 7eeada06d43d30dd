import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { usePreferences } from '../../../services/preferences';

/** Sets the device preference `name` to one of `values`. */
export function PreferenceChoice({ name, values }) {
  const { t } = useTranslation();
  const selectedValue = usePreferences((state) => state[name]);
  const label = t(`settings.${name}.label`);
  return (
    <FieldFrame label={label}>
      <PillGroup
        label={label}
        options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
        value={selectedValue}
        onChange={(value) => usePreferences.setState({ [name]: value })}
      />
    </FieldFrame>
  );
}
