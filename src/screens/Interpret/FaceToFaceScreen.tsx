import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import type { RootScreenProps } from '../../navigation/types';
import { discardDraft } from '../../stores/interpreterDraftStore';
import { closeSession } from '../../stores/interpreterStore';
import { ConversationHalf } from './components/ConversationHalf';
import { SessionToolbar } from './components/SessionToolbar';
import { useDraft } from './hooks/useDraft';
import { useInterpreterSession } from './hooks/useInterpreterSession';
import { styles } from './styles/FaceToFaceScreen.styles';

export function FaceToFaceScreen({ navigation }: RootScreenProps<'FaceToFace'>) {
  const { t } = useTranslation();
  const { hasDraft, saveAsNote } = useDraft();
  const [isExitChoiceVisible, setIsExitChoiceVisible] = useState(false);
  useInterpreterSession();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function saveAndOpenNote() {
    void saveAsNote((conversationId) => {
      closeSession();
      discardDraft();
      navigation.replace('Note', { conversationId });
    });
  }

  function discardAndExit() {
    closeSession();
    discardDraft();
    navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <ConversationHalf side="facing" />
      <SessionToolbar
        canSave={hasDraft}
        onSave={saveAndOpenNote}
        onClose={hasDraft ? () => setIsExitChoiceVisible(true) : discardAndExit}
      />
      <ConversationHalf side="own" />
      <ActionSheet
        isVisible={isExitChoiceVisible}
        onClose={() => setIsExitChoiceVisible(false)}
        title={t('interpreter.draft.title')}
        actions={[
          {
            label: t('interpreter.draft.save'),
            subtitle: t('interpreter.draft.saveHint'),
            icon: 'bookmark-outline',
            onPress: saveAndOpenNote,
          },
          { label: t('interpreter.draft.keep'), icon: 'time-outline', onPress: () => navigation.goBack() },
          { label: t('common.discard'), icon: 'trash-outline', isDestructive: true, onPress: discardAndExit },
        ]}
      />
    </View>
  );
}
