import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { colors, radii } from '../../../constants/theme';

const SIZE = 220;
/** The QR standard's margin, in modules. */
const QUIET_ZONE = 4;

export function QrCode({ text, accessibilityLabel }: { text: string; accessibilityLabel: string }) {
  const { data: rows, size } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE }), [text]);
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.lg, backgroundColor: colors.white },
});
