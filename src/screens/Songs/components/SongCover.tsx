import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, withOpacity } from '../../../constants/theme';
import type { SongStyle } from '../../../stores/songsStore';
import { SONG_STYLE_COLORS } from '../songColors';

const GROOVE_RADII = [34, 30, 26, 22, 18];
const SHEEN_PATH = 'M50 50 L68 16.5 A38 38 0 0 1 83.5 32 Z M50 50 L32 83.5 A38 38 0 0 1 16.5 68 Z';

/** A record on a sleeve in the color of `songStyle`. */
export function SongCover({ songStyle, size }: { songStyle: SongStyle; size: number }) {
  const color = SONG_STYLE_COLORS[songStyle];
  return (
    <LinearGradient
      aria-hidden
      colors={[color, withOpacity(color, 0.25)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { borderRadius: Math.max(12, size / 8) }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx="50" cy="50" r="38" fill={colors.backgroundDeep} />
        <Path d={SHEEN_PATH} fill={colors.fill} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            cx="50"
            cy="50"
            r={radius}
            fill="none"
            stroke={colors.fillStrong}
            strokeWidth="0.4"
          />
        ))}
        <Circle cx="50" cy="50" r="13" fill={color} />
        <Circle cx="50" cy="50" r="2" fill={colors.backgroundDeep} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center' },
});
