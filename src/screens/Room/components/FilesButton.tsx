import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, spacing } from '../../../constants/theme';
import type { OpenOverlay } from '../roomOverlay';

export function FilesButton({ room, openOverlay }: { room: RoomResponse; openOverlay: OpenOverlay }) {
  const { t } = useTranslation();
  // Files shared before a downgrade stay available.
  const canOpenFiles = room.hostPlan === 'plus' || room.fileCount > 0;
  return (
    <View>
      <IconButton
        icon="attach"
        accessibilityLabel={t('rooms.files.title')}
        onPress={() => openOverlay(canOpenFiles ? 'files' : 'filesUpgrade')}
      />
      {room.fileCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            align="center"
            color={colors.textOnColor}
            maxFontSizeMultiplier={1}
          >
            {room.fileCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.primaryBright,
    pointerEvents: 'none',
  },
});
