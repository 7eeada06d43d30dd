import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/feedback/QueryView';
import { DateTimeInput } from '../../../components/forms/DateTimeInput';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/forms/Button';
import { useAuditFilterOptions } from '../audit.hooks';

function DayFilters({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      {['fromDay', 'toDay'].map((name) => (
        <FieldFrame key={name} label={t(`audit.${name}`)}>
          <DateTimeInput
            mode="date"
            label={t(`audit.${name}`)}
            value={filters[name]}
            onChange={(day) => onChange({ [name]: day })}
          />
        </FieldFrame>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

function ChoiceFilter({ name, filters, onChange, onClose }) {
  const { t } = useTranslation();
  const optionsQuery = useAuditFilterOptions();

  function listOptions({ actors, actions }) {
    return name === 'actorId'
      ? actors.map((actor) => ({ value: actor.id, label: actor.displayName }))
      : actions.map((action) => ({ value: action, label: t(`auditActions.${action}`) }));
  }

  function selectValue(value) {
    onChange({ [name]: value });
    onClose();
  }

  return (
    <QueryView query={optionsQuery}>
      {(data) => (
        <PillGroup
          label={t(`audit.filters.${name}`)}
          options={[{ value: '', label: t('common.all') }, ...listOptions(data)]}
          value={filters[name]}
          onChange={selectValue}
        />
      )}
    </QueryView>
  );
}

/** Edits the filter `name` ('actorId', 'action' or 'days'). `onChange` gets the changed values. */
export function AuditFilterSheet({ name, ...props }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`audit.filters.${name}`)} onClose={props.onClose}>
      {name === 'days' ? <DayFilters {...props} /> : <ChoiceFilter name={name} {...props} />}
    </Sheet>
  );
}
