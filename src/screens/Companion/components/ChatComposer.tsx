import { Image } from 'expo-image';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { Composer } from '../../../components/Composer';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, spacing } from '../../../constants/theme';
import { encodePhoto, pickPhoto } from '../../../services/companion/photos';
import { showToast } from '../../../services/feedback/toasts';
import {
  MAX_MESSAGE_LENGTH,
  sendDraft,
  setDraftImage,
  setDraftText,
  useChatStore,
} from '../../../stores/chatStore';
import { toImageUri } from '../chatRows';

const CameraCapture = lazy(async () => ({ default: (await import('./CameraCapture')).CameraCapture }));

export function ChatComposer() {
  const { t } = useTranslation();
  const text = useChatStore((state) => state.draftText);
  const image = useChatStore((state) => state.draftImage);
  const isReplying = useChatStore((state) => state.activeMessageId !== null);
  const [overlay, setOverlay] = useState<'sources' | 'camera' | null>(null);

  async function attachPhoto(getUri: () => Promise<string | null>) {
    try {
      const uri = await getUri();
      if (uri) setDraftImage(await encodePhoto(uri));
    } catch {
      showToast({ message: t('errors.invalid_photo'), tone: 'error' });
    } finally {
      setOverlay(null);
    }
  }

  function showSources() {
    Keyboard.dismiss();
    setOverlay('sources');
  }

  return (
    <>
      {image && (
        <View style={styles.attachment}>
          <Image
            source={toImageUri(image)}
            accessibilityLabel={t('companion.photo.label')}
            cachePolicy="memory"
            style={styles.preview}
          />
          <IconButton
            icon="close"
            size={28}
            accessibilityLabel={t('common.remove')}
            onPress={() => setDraftImage(null)}
          />
        </View>
      )}
      <Composer
        value={text}
        onChangeText={setDraftText}
        onSend={sendDraft}
        canSend={!isReplying && (text.trim() !== '' || image !== null)}
        placeholder={t('companion.placeholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        leading={
          <IconButton
            icon="camera-outline"
            accessibilityLabel={t('companion.photo.add')}
            onPress={showSources}
          />
        }
      />
      <ActionSheet
        isVisible={overlay === 'sources'}
        onClose={() => setOverlay((current) => (current === 'sources' ? null : current))}
        title={t('companion.photo.add')}
        actions={[
          { label: t('companion.photo.take'), icon: 'camera', onPress: () => setOverlay('camera') },
          {
            label: t('companion.photo.choose'),
            icon: 'images',
            iconColor: colors.violet,
            onPress: () => attachPhoto(pickPhoto),
          },
        ]}
      />
      {overlay === 'camera' && (
        <Suspense>
          <CameraCapture onCapture={attachPhoto} onClose={() => setOverlay(null)} />
        </Suspense>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.xs },
  preview: { width: 84, height: 84, borderRadius: radii.md, backgroundColor: colors.surface },
});
