import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../constants/theme';
import {
  startMicrophone,
  stopMicrophone,
  useRoomMicrophoneStore,
} from '../../../stores/rooms/roomMicrophoneStore';

/** The line under the talk button, which also switches between push-to-talk and open mic. */
export function TalkCaption({ isLecture }: { isLecture: boolean }) {
  const { t } = useTranslation();
  const mode = useRoomMicrophoneStore((state) => state.mode);

  if (isLecture) {
    return (
      <AppText variant="secondary" align="center" style={styles.lecture}>
        {t(mode ? 'common.pause' : 'rooms.lecture.start')}
      </AppText>
    );
  }
  const isOpenMic = mode === 'openMic';
  return (
    <View style={styles.caption}>
      {!isOpenMic && (
        <AppText variant="secondary" align="center" maxFontSizeMultiplier={1.3} style={styles.text}>
          {`${t('rooms.talk.hold')} ·`}
        </AppText>
      )}
      <Touchable
        accessibilityLabel={t('rooms.talk.openMic')}
        isSelected={isOpenMic}
        onPress={isOpenMic ? stopMicrophone : () => startMicrophone('openMic')}
        style={[styles.toggle, !isOpenMic && styles.toggleBesideHint]}
      >
        <AppText variant="label" align="center" color={colors.primaryBright} maxFontSizeMultiplier={1.3}>
          {t(isOpenMic ? 'rooms.talk.openMicOn' : 'rooms.talk.openMic')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  lecture: { flex: 1 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  toggle: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  toggleBesideHint: { flexShrink: 0, maxWidth: '55%' },
});
