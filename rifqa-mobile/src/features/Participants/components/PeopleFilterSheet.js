import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/forms/Button';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Sheet } from '../../../components/layout/Sheet';

/** `optionsByName` maps each filter's name to its PillGroup options. */
export function PeopleFilterSheet({ optionsByName, filters, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('participants.filter')} onClose={onClose}>
      {Object.entries(optionsByName).map(([name, options]) => (
        <FieldFrame key={name} label={t(`participants.fields.${name}`)}>
          <PillGroup
            label={t(`participants.fields.${name}`)}
            options={[{ value: undefined, label: t('common.all') }, ...options]}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        </FieldFrame>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
