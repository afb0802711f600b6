import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Orb } from '../../components/Orb';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TabScreenProps } from '../../navigation/types';
import { appendDraftText } from '../../stores/chatStore';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { useRecords } from '../../stores/syncStore';
import { DateBanner } from '../Memories/components/DateBanner';
import { ActivityChips } from './components/ActivityChips';
import { ChatComposer } from './components/ChatComposer';
import { ChatHistory } from './components/ChatHistory';
import { useChatLifecycle } from './hooks/useChatLifecycle';
import { styles } from './styles/CompanionScreen.styles';

export function CompanionScreen({ navigation, route }: TabScreenProps<'Companion'>) {
  const { t } = useTranslation();
  const memoryCount = useRecords('memories')?.length ?? 0;
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const requestedDraft = route.params?.draft;
  useChatLifecycle();

  useEffect(() => {
    if (requestedDraft === undefined) return;
    appendDraftText(requestedDraft);
    navigation.setParams({ draft: undefined });
  }, [requestedDraft, navigation]);

  const header = (
    <ScreenHeader
      variant="compact"
      leading={<Orb />}
      title={t('tabs.companion')}
      subtitle={
        memoryCount > 0 ? t('companion.memoryCount', { count: memoryCount }) : t('companion.noMemories')
      }
      actions={
        <>
          <IconButton
            icon="heart-outline"
            accessibilityLabel={t('memories.title')}
            onPress={() => navigation.navigate('Memories')}
          />
          <IconButton
            icon="options-outline"
            accessibilityLabel={t('companion.instructions.title')}
            onPress={() => navigation.navigate('Instructions')}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} edges={['top']} hasGutter={false} style={styles.content}>
      <View style={styles.banners}>
        {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('common.noConnection')} />}
        <DateBanner onWrite={appendDraftText} />
      </View>
      <ChatHistory />
      <View style={styles.controls}>
        <ActivityChips />
        <ChatComposer />
      </View>
    </Screen>
  );
}
