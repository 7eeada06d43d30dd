import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../feedback/ConfirmDialog';
import { Screen } from '../layout/Screen';
import { SubmitButton } from './SubmitButton';

const hasUnsavedChanges = (state) =>
  !state.isDefaultValue && !state.isSubmitting && !state.isSubmitSuccessful;

/** A Screen with a pinned submit button. It asks before unsaved changes are discarded. */
export function FormScreen({ form, submitLabel, isSubmitDisabled = false, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(useStore(form.store, hasUnsavedChanges), async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      icon: 'create',
      tone: 'danger',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      footer={<SubmitButton form={form} label={submitLabel} disabled={isSubmitDisabled} />}
      {...screenProps}
    />
  );
}
