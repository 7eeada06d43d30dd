import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { translateError } from '../../../services/i18n';

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The outcome of the last `attempt` (from useSignInAttempt), and the submit button of `form`. */
export function SignInActions({ form, attempt, errorHint }) {
  const { t } = useTranslation();
  return (
    <>
      {attempt.error ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={translateError(attempt.error)}
          message={errorHint}
        />
      ) : null}
      {attempt.isLocked ? (
        <Banner
          tone="coin"
          icon="lock-closed"
          title={t('auth.lockedTitle')}
          message={t('auth.lockedMessage', { time: formatCountdown(attempt.lockoutSeconds) })}
        />
      ) : null}
      <SubmitButton form={form} label={t('auth.signIn')} disabled={attempt.isLocked} />
    </>
  );
}
