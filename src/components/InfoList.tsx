import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface InfoItem {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

/** A card of short explanations, each with an icon. Its text is never truncated. */
export function InfoList({ items }: { items: InfoItem[] }) {
  return (
    <Card style={styles.list}>
      {items.map(({ icon, color, title, message }) => (
        <View key={title} style={styles.item}>
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary">{message}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
