import { StyleSheet, View } from 'react-native';

import { colors, getTint, sizes } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = colors.primaryBright, size = sizes.iconTile }: IconTileProps) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
