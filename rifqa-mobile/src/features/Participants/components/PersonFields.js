import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { COMMITTEE_ROLES } from 'rifqa-core/Participants';
import { Banner } from '../../../components/feedback/Banner';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { usePermission } from '../../../services/accountStore';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useCommittees } from '../../Committees/committees.hooks';
import { useRoleOptions, useTeamOptions } from '../personOptions';
import { NoSeasonBanner } from './NoSeasonBanner';

/** A choice that may stay empty. It is hidden while there is nothing to choose. */
function OptionalChoiceField({ form, name, options }) {
  const { t } = useTranslation();
  if (options.length === 0) return null;
  return (
    <ChoiceField
      form={form}
      name={name}
      label={t(`participants.fields.${name}`)}
      options={[{ value: '', label: t('common.none') }, ...options]}
    />
  );
}

function AssignmentFields({ form }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const teamOptions = useTeamOptions();
  const committees = useCommittees().data?.items ?? [];
  const committeeId = useStore(form.store, (state) => state.values.committeeId);
  if (!isSeasonWritable) return <NoSeasonBanner />;

  return (
    <>
      <OptionalChoiceField form={form} name="teamId" options={teamOptions} />
      <OptionalChoiceField
        form={form}
        name="committeeId"
        options={committees.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {committeeId ? (
        <ChoiceField
          form={form}
          name="committeeRole"
          label={t('participants.fields.committeeRole')}
          options={COMMITTEE_ROLES.map((value) => ({
            value,
            label: t(`participants.committeeRoles.${value}`),
          }))}
        />
      ) : null}
    </>
  );
}

/** `savedRole` is the stored role of a person who is being edited. */
export function PersonFields({ form, savedRole }) {
  const { t } = useTranslation();
  const canManageAdmins = usePermission('managePermissions');
  const roleOptions = useRoleOptions().filter(({ value }) => value !== 'admin' || canManageAdmins);
  const role = useStore(form.store, (state) => state.values.role);

  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t('participants.fields.displayName')}
        autoCapitalize="words"
      />
      <ChoiceField
        form={form}
        name="role"
        label={t('participants.fields.role')}
        hint={t(`participants.roleHints.${role}`)}
        options={roleOptions}
      />
      {savedRole && role !== savedRole ? (
        <Banner tone="coin" icon="warning" message={t('participants.roleChangeNotice')} />
      ) : null}
      {role === 'admin' ? null : <AssignmentFields form={form} />}
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('participants.fields.email')}
        hint={t(`participants.emailHints.${role}`)}
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('participants.fields.phone')}
        hint={t('common.optional')}
      />
    </>
  );
}
