import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { addAccount, usePerson } from '../../services/accountStore';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useServices } from '../../services/servicesContext';
import { showToast } from '../../services/toast';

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
    successMessage: t('auth.invitation.linkCopied'),
    onSuccess: ({ url }) => Clipboard.setStringAsync(url),
  });
}

/** Reads the held phones that the caller can decide. */
export function usePhoneApprovals(options) {
  return useApiQuery('/phone-approvals', options);
}

/** The mutation takes 'approved' or 'rejected'. */
export function useDecidePhoneApproval(approvalId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, status) => api.post(`/phone-approvals/${approvalId}/decision`, { status }),
    { onSuccess: (_decision, status) => showToast(t(`auth.phone.${status}`)) },
  );
}
