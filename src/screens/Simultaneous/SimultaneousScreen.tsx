import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, gradients } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { preloadVoiceDetector } from '../../services/audio';
import { selectNextTextSize } from '../../stores/simultaneousSettingsStore';
import { pauseListening, retryFailedCaptions, useSimultaneousStore } from '../../stores/simultaneousStore';
import { CaptionList } from './components/CaptionList';
import { ElapsedTime } from './components/ElapsedTime';
import { FinishSheet } from './components/FinishSheet';
import { LanguageRow } from './components/LanguageRow';
import { ListeningControls } from './components/ListeningControls';
import { SessionNotices } from './components/SessionNotices';
import { StartPrompt } from './components/StartPrompt';
import { styles } from './styles/SimultaneousScreen.styles';

/** The tint stays behind the controls, so that captions are read on a plain background. */
const BACKGROUND = [colors.background, colors.background, colors.background, ...gradients.listening] as const;

export function SimultaneousScreen({ navigation }: RootScreenProps<'Simultaneous'>) {
  const { t } = useTranslation();
  const hasCaptions = useSimultaneousStore((state) => state.captions.length > 0);
  const [isFinishing, setIsFinishing] = useState(false);

  useEffect(() => {
    preloadVoiceDetector();
    void retryFailedCaptions();
    return () => void pauseListening();
  }, []);

  function finishListening() {
    void pauseListening();
    setIsFinishing(true);
  }

  function openNote(conversationId: string) {
    navigation.replace('Note', { conversationId });
  }

  const actions = (
    <>
      {hasCaptions && (
        <IconButton
          icon="text"
          accessibilityLabel={t('simultaneous.textSize')}
          onPress={selectNextTextSize}
        />
      )}
      <ElapsedTime />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('simultaneous.title')} onBack={navigation.goBack} actions={actions} />}
      footer={<ListeningControls onFinish={finishListening} />}
      gradient={BACKGROUND}
      hasGutter={false}
      style={styles.content}
    >
      <View style={styles.top}>
        <LanguageRow />
        <SessionNotices onOpenNote={openNote} />
      </View>
      {hasCaptions ? <CaptionList /> : <StartPrompt />}
      <FinishSheet isVisible={isFinishing} onClose={() => setIsFinishing(false)} onSaved={openNote} />
    </Screen>
  );
}
