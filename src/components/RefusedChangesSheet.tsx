import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { getErrorCodeMessage } from '../i18n/errorMessages';
import type { Batch } from '../services/sync/changes';
import type { CollectionName } from '../services/sync/records';
import { ignoreShownFailure, resolveRefusals, useSyncStore } from '../stores/syncStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const COLLECTION_ICONS: Record<CollectionName, IconName> = {
  conversations: 'document-text',
  utterances: 'document-text',
  glossaries: 'book',
  terms: 'book',
  memories: 'heart',
};
const MAX_LISTED_NAME_COUNT = 3;

interface RefusedChangesSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function RefusedChangesSheet({ isVisible, onClose }: RefusedChangesSheetProps) {
  const { t } = useTranslation();
  const batches = useSyncStore((state) => state.batches);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('sync.refusedTitle')}
      footer={
        <>
          <Button
            label={t('common.retry')}
            onPress={() => resolveRefusals('retry').catch(ignoreShownFailure)}
          />
          <Button
            label={t('common.discard')}
            variant="ghost"
            color={colors.danger}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{t('sync.refusedMessage')}</AppText>
      {batches.map(
        (batch) =>
          batch.refusalCode !== null && (
            <ListRow
              key={batch.id}
              icon={COLLECTION_ICONS[batch.collection]}
              iconColor={colors.amber}
              title={listRecordNames(batch) || t('sync.changeCount', { count: batch.records.length })}
              subtitle={getErrorCodeMessage(batch.refusalCode, t)}
            />
          ),
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('sync.discardTitle')}
        confirmLabel={t('common.discard')}
        onConfirm={() => resolveRefusals('discard').catch(ignoreShownFailure)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

/** Returns "" if the batch changes no field that names its records. */
function listRecordNames({ records }: Batch): string {
  const names = records
    .map((record) => record.title ?? record.name ?? record.sourceText ?? record.text)
    .filter((name) => typeof name === 'string');
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
}
