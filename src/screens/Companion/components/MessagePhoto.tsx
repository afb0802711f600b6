import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/overlay/Overlay';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';

/** A thumbnail that opens at full size. Photos stay out of the disk cache, which a data wipe would miss. */
export function MessagePhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('companion.photo.label');

  return (
    <>
      <Touchable accessibilityLabel={label} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        <Icon name="image-outline" size={32} color={colors.textMuted} />
        <Image source={uri} accessibilityLabel={label} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      </Touchable>
      {isOpen && (
        <Overlay accessibilityLabel={label} onRequestClose={() => setIsOpen(false)}>
          <SafeAreaView style={styles.viewer}>
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={() => setIsOpen(false)}
              style={styles.closeButton}
            />
            <Image
              source={uri}
              accessibilityLabel={label}
              cachePolicy="memory"
              contentFit="contain"
              style={styles.photo}
            />
          </SafeAreaView>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 228,
    height: 171,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  viewer: { flex: 1, backgroundColor: colors.black },
  closeButton: { alignSelf: 'flex-end', margin: spacing.gutter },
  photo: { flex: 1, marginBottom: 84 },
});
