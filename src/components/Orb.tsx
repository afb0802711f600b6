import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, gradients, radii, withOpacity } from '../constants/theme';

/** The Maju mark, which also stands for the companion. */
export function Orb({ size = 44 }: { size?: number }) {
  const gradientId = useId();
  const [highlight, body, shade] = gradients.orb;
  const boxShadow = `0px 0px ${size / 2}px ${withOpacity(colors.primary, 0.35)}`;

  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: radii.full, boxShadow }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx="30" cy="28" r="85" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="0.48" stopColor={body} />
            <Stop offset="1" stopColor={shade} />
          </RadialGradient>
        </Defs>
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
