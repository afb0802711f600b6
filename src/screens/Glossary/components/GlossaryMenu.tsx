import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { showToast } from '../../../services/feedback/toasts';
import { formatTermsCsv } from '../../../services/glossaries/termsCsv';
import { sharing } from '../../../services/sharing/sharing';
import type { Glossary, Term } from '../../../services/sync/records';
import { deleteGlossary, updateGlossary } from '../../../stores/glossaryStore';
import { GlossaryNameSheet } from './GlossaryNameSheet';

interface GlossaryMenuProps {
  glossary: Glossary;
  terms: readonly Term[];
}

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

async function exportTerms(glossaryName: string, terms: readonly Term[]): Promise<void> {
  const baseName = [...glossaryName].slice(0, MAX_FILE_NAME_LENGTH).join('');
  try {
    await sharing.shareTextFile({
      name: `${baseName}.csv`,
      mimeType: 'text/csv',
      text: await formatTermsCsv(terms),
    });
  } catch (error) {
    showToast({ tone: 'error', message: getErrorMessage(error) });
  }
}

export function GlossaryMenu({ glossary, terms }: GlossaryMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  function leaveAndDelete() {
    closeOverlay();
    navigation.goBack();
    void deleteGlossary(glossary);
  }

  const actions: SheetAction[] = [
    {
      label: t('glossary.import.title'),
      icon: 'download-outline',
      onPress: () => navigation.navigate('ImportTerms', { glossaryId: glossary.id }),
    },
    {
      label: t('glossary.export'),
      icon: 'share-outline',
      onPress: () => void exportTerms(glossary.name, terms),
    },
    { label: t('common.rename'), icon: 'create-outline', onPress: () => setOpenOverlay('rename') },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.more')}
        onPress={() => setOpenOverlay('menu')}
      />
      <ActionSheet
        isVisible={openOverlay === 'menu'}
        title={glossary.name}
        actions={actions}
        onClose={closeOverlay}
      />
      <GlossaryNameSheet
        isVisible={openOverlay === 'rename'}
        title={t('common.rename')}
        submitLabel={t('common.save')}
        initialName={glossary.name}
        onSubmit={(name) => updateGlossary(glossary, { name })}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openOverlay === 'delete'}
        title={t('glossary.deleteTitle', { name: glossary.name })}
        message={t('glossary.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={leaveAndDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}
