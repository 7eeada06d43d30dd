import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { staffSignInSchema } from 'rifqa-core/Auth';
import { Button } from '../../../components/forms/Button';
import { TextField } from '../../../components/forms/fields';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SignInActions } from './SignInActions';

export function StaffSignInForm({ attempt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passwordInputRef = useRef(null);
  const form = useSchemaForm({
    schema: staffSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => attempt.submit('/auth/staff', body),
  });

  return (
    <>
      <TextField
        form={form}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('auth.email')}
        hint={t('auth.staffHint')}
        readOnly={attempt.isLocked}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInputRef.current.focus()}
      />
      <TextField
        ref={passwordInputRef}
        form={form}
        name="password"
        kind="password"
        icon="lock-closed-outline"
        label={t('auth.password.label')}
        readOnly={attempt.isLocked}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form)}
      />
      <SignInActions form={form} attempt={attempt} />
      <Button
        isCompact
        variant="plain"
        label={t('auth.password.forgot')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </>
  );
}
