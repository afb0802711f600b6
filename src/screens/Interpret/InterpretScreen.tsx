import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors } from '../../constants/theme';
import type { TabScreenProps } from '../../navigation/types';
import {
  discardDraft,
  getDraftLanguages,
  useInterpreterDraftStore,
} from '../../stores/interpreterDraftStore';
import { selectLanguagePair } from '../../stores/interpreterPreferencesStore';
import { TerminologyRow } from '../Glossary/components/TerminologyRow';
import { ListenLiveRow } from '../Simultaneous/components/ListenLiveRow';
import { DraftCard } from './components/DraftCard';
import { LanguagePairCard } from './components/LanguagePairCard';
import { RecentPairs } from './components/RecentPairs';
import { useDraft } from './hooks/useDraft';

export function InterpretScreen({ navigation }: TabScreenProps<'Interpret'>) {
  const { t } = useTranslation();
  const { hasDraft, saveAsNote } = useDraft();
  const [isDraftChoiceVisible, setIsDraftChoiceVisible] = useState(false);

  const openConversation = () => navigation.navigate('FaceToFace');

  function continueDraft() {
    const languages = getDraftLanguages(useInterpreterDraftStore.getState().turns);
    if (languages) selectLanguagePair(languages);
    openConversation();
  }

  function startNewConversation() {
    discardDraft();
    openConversation();
  }

  return (
    <Screen header={<ScreenHeader title={t('tabs.interpret')} />} isScrollable edges={['top']}>
      <LanguagePairCard onStart={hasDraft ? () => setIsDraftChoiceVisible(true) : startNewConversation} />
      <RecentPairs />
      {hasDraft && (
        <DraftCard
          onContinue={continueDraft}
          onSave={() => saveAsNote((conversationId) => navigation.navigate('Note', { conversationId }))}
        />
      )}
      <ListenLiveRow />
      <TerminologyRow />
      <ListRow
        icon="chatbubble-ellipses"
        iconColor={colors.pink}
        title={t('dialects.title')}
        subtitle={t('dialects.subtitle')}
        onPress={() => navigation.navigate('Dialects')}
      />
      <ActionSheet
        isVisible={isDraftChoiceVisible}
        onClose={() => setIsDraftChoiceVisible(false)}
        title={t('interpreter.draft.title')}
        actions={[
          { label: t('common.continue'), icon: 'play', onPress: continueDraft },
          {
            label: t('interpreter.draft.saveAndStart'),
            icon: 'bookmark-outline',
            onPress: () => saveAsNote(openConversation),
          },
          {
            label: t('interpreter.draft.discardAndStart'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: startNewConversation,
          },
        ]}
      />
    </Screen>
  );
}
