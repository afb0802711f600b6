import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/feedback/toasts';

export async function copyMessage(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast({ message: i18n.t('common.copied'), tone: 'success' });
}
