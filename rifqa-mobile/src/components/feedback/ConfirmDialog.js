import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SHADOWS } from '../../constants/theme';
import { useAccountStore } from '../../services/accountStore';
import { AppText } from '../display/AppText';
import { IconBadge } from '../display/IconBadge';
import { Button } from '../forms/Button';
import { DialogLayer } from './DialogLayer';

const useDialogStore = create(() => ({ dialog: null }));

function closeDialog(isConfirmed) {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

/**
 * Asks the user and resolves to true when they confirm. `options` is
 * `{ title, message?, content?, confirmLabel, cancelLabel?, icon?, tone? }`; use tone 'danger'
 * for destructive steps.
 */
export function confirmAction(options) {
  Keyboard.dismiss();
  closeDialog(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ dialog: { ...options, resolve } });
  });
}

export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dialog = useDialogStore((state) => state.dialog);
  const accountId = useAccountStore((state) => state.activeAccountId);
  // A question must not outlive the account that was asked.
  useEffect(() => () => closeDialog(false), [accountId]);
  if (!dialog) return null;
  const {
    title,
    message,
    content,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    icon = 'help-circle',
    tone = 'primary',
  } = dialog;

  return (
    <DialogLayer label={title} onDismiss={() => closeDialog(false)}>
      <View
        className="flex-1 items-center justify-center p-5"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <View
          className="w-full max-w-sm shrink gap-2 rounded-dialog border border-border bg-card px-5 pb-4 pt-6"
          style={SHADOWS.floating}
        >
          {/* Only the text scrolls, so that both buttons stay in view on a small phone. */}
          <ScrollView className="grow-0" contentContainerClassName="gap-3">
            <View className="items-center">
              <IconBadge icon={icon} tone={tone} size={68} />
            </View>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText tone="muted" align="center">
                {message}
              </AppText>
            ) : null}
            {content}
          </ScrollView>
          <Button
            className="mt-2"
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button label={cancelLabel} variant="plain" onPress={() => closeDialog(false)} />
        </View>
      </View>
    </DialogLayer>
  );
}
