import Toast from 'react-native-toast-message';
import { translateError } from './i18n';

/** `tone` is 'success', 'danger' or 'info'. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: 'striped', text1: message, props: { tone } });
}

export function showErrorToast(error) {
  showToast(translateError(error), 'danger');
}
