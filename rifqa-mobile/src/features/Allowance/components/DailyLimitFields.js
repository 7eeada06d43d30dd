import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/fields';

export function DailyLimitFields({ form }) {
  const { t } = useTranslation();
  return ['coinLimit', 'pointLimit'].map((name) => (
    <TextField
      key={name}
      form={form}
      name={name}
      kind="integer"
      label={t(`allowance.limits.${name}`)}
    />
  ));
}
