import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { haptics } from '../../../services/feedback/haptics';
import { showToast } from '../../../services/feedback/toasts';
import { purchase, restore } from '../../../stores/billingStore';

type Action = 'purchase' | 'restore';

interface Notice {
  tone: 'info' | 'error';
  message: string;
}

interface Purchase {
  activeAction: Action | null;
  notice: Notice | null;
  startPurchase: () => void;
  startRestore: () => void;
}

export function usePurchase(onPurchased: () => void): Purchase {
  const { t } = useTranslation();
  const [activeAction, setActiveAction] = useState<Action | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function runAction(action: Action): Promise<void> {
    setActiveAction(action);
    setNotice(null);
    try {
      const outcome = await (action === 'purchase' ? purchase() : restore());
      if (outcome === 'pending') setNotice({ tone: 'info', message: t('plus.pending') });
      if (outcome === 'notFound') setNotice({ tone: 'info', message: t('plus.nothingToRestore') });
      if (outcome === 'purchased') {
        haptics.confirmSuccess();
        showToast({ tone: 'success', message: t('plus.activeHeadline') });
        onPurchased();
      }
    } catch (error) {
      setNotice({ tone: 'error', message: getErrorMessage(error, t) });
    } finally {
      setActiveAction(null);
    }
  }

  return {
    activeAction,
    notice,
    startPurchase: () => void runAction('purchase'),
    startRestore: () => void runAction('restore'),
  };
}
