import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/feedback/ConfirmDialog';
import { addAccount, usePerson } from '../../services/accountStore';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { playHaptic } from '../../services/haptics';
import { useServices } from '../../services/servicesContext';
import { showToast } from '../../services/toast';

const COUNTDOWN_TICK_MS = 250;

/** Posts `{ path, body }` to a route that answers with a session, and activates its account. */
export function useSignIn({ onError } = {}) {
  const { apiClient } = useServices();
  const navigation = useNavigation();
  const activePerson = usePerson();
  return useMutation({
    mutationFn: ({ path, body }) => apiClient.forAccount(null).post(path, body),
    async onSuccess(session) {
      await addAccount(session);
      // The navigator restarts at home by itself only when the active account changes.
      if (session.person.id === activePerson?.id) navigation.popToTop();
    },
    onError,
  });
}

/** Returns `[remainingSeconds, startCountdown]`. It stays right while the app is suspended. */
function useCountdown() {
  const [endsAt, setEndsAt] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)));
    }, COUNTDOWN_TICK_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function startCountdown(seconds) {
    setEndsAt(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown];
}

/** The state that the sign-in forms share: the last `error` and the server's lockout. */
export function useSignInAttempt() {
  const [lockoutSeconds, startLockout] = useCountdown();
  const signIn = useSignIn({
    onError({ details }) {
      playHaptic('error');
      if (details?.retryAfter) startLockout(details.retryAfter);
    },
  });
  return {
    submit: (path, body) => signIn.mutateAsync({ path, body }),
    submittedBody: signIn.variables?.body,
    // The countdown shows a 429, and ends with it.
    error: signIn.error?.status === 429 ? null : signIn.error,
    clearError: signIn.reset,
    lockoutSeconds,
    isLocked: lockoutSeconds > 0,
  };
}

/** Returns a function that asks first and then signs `account` out. */
export function useSignOut() {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  return async (account) => {
    const isConfirmed = await confirmAction({
      title: t('auth.signOutTitle', { name: account.displayName }),
      message: t(account.role === 'admin' ? 'auth.signOutAdminMessage' : 'auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      icon: 'log-out',
      tone: 'danger',
    });
    if (isConfirmed) await apiClient.signOut(account);
  };
}

export function useRequestPasswordReset() {
  return useApiMutation((api, body) => api.post('/auth/password-reset', body));
}

export function useChangePassword() {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.post('/auth/password-change', body), {
    successMessage: t('auth.password.changed'),
  });
}

export function useResendInvitation(personId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/people/${personId}/invitation`), {
    successMessage: t('auth.invitation.resent'),
  });
}

export function useCopyInvitationLink(personId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/people/${personId}/invitation-link`), {
    async onSuccess({ url }) {
      // A browser can refuse a copy that follows a request, so the link is also shown as text.
      if (await Clipboard.setStringAsync(url)) showToast(t('auth.invitation.linkCopied'));
    },
  });
}

/** Reads the held phones that the caller can decide. */
export function usePhoneApprovals(options) {
  return useApiQuery('/phone-approvals', options);
}

/** The mutation takes 'approved' or 'rejected'. */
export function useDecidePhoneApproval(approvalId) {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.post(`/phone-approvals/${approvalId}/decision`, body), {
    onSuccess: (_decision, { status }) => showToast(t(`auth.phone.${status}`)),
  });
}

/** Returns the channels ('mail', 'sms') through which the server can send. */
export function useDeliveryChannels() {
  const { data } = useApiQuery('/delivery-channels', { meta: { refetchAfterWrite: false } });
  return ['mail', 'sms'].filter((channel) => data?.[channel]);
}
