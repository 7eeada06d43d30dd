import { useTranslation } from 'react-i18next';
import { isCardNumber } from 'rifqa-core';
import { cardSignInSchema } from 'rifqa-core/Auth';
import { AppText } from '../../../components/display/AppText';
import { TextField } from '../../../components/forms/fields';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SignInActions } from './SignInActions';

export function CardSignInForm({ attempt }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: cardSignInSchema,
    defaultValues: { code: '' },
    onSubmit: (body) => attempt.submit('/auth/card', body),
  });
  const wasCardNumber = isCardNumber(attempt.submittedBody?.code ?? '');

  return (
    <>
      <TextField
        form={form}
        name="code"
        kind="code"
        icon="key-outline"
        label={t('auth.cardCode')}
        hint={t('auth.cardCodeHint')}
        readOnly={attempt.isLocked}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form)}
      />
      <SignInActions
        form={form}
        attempt={attempt}
        errorHint={wasCardNumber ? t('auth.cardNumberTyped') : null}
      />
      <AppText variant="caption" tone="muted" align="center">
        {t('auth.noCode')}
      </AppText>
    </>
  );
}
