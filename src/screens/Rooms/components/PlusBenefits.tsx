import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { colors, gradients, spacing, withOpacity } from '../../../constants/theme';
import { useHasFeature } from '../../../stores/capabilitiesStore';

const FEATURE_ICONS = { capacity: 'people', video: 'videocam', files: 'attach' } as const;

export type PlusFeature = keyof typeof FEATURE_ICONS;

const FEATURES = Object.keys(FEATURE_ICONS) as PlusFeature[];

/** Lists what Plus adds to a room, `feature` first, and says whose plan counts. */
export function PlusBenefits({ feature, isHost }: { feature: PlusFeature; isHost: boolean }) {
  const { t } = useTranslation();
  const hasCalls = useHasFeature('calls');
  const benefits = [...new Set([feature, ...FEATURES])].filter((benefit) => hasCalls || benefit !== 'video');
  return (
    <Card gradient={gradients.premium} borderColor={withOpacity(colors.amber, 0.3)} style={styles.card}>
      <AppText>{t(isHost ? 'rooms.upgrade.hostMessage' : 'rooms.upgrade.memberMessage')}</AppText>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <IconTile icon={FEATURE_ICONS[benefit]} color={colors.amber} size={36} />
          <AppText
            variant="bodyStrong"
            color={benefit === feature ? colors.amber : colors.textPrimary}
            style={styles.name}
          >
            {t(`rooms.upgrade.${benefit}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
