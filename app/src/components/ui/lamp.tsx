import type { ReactElement } from 'react';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from './colors';

type Props = { size: number; lit: boolean; faded?: boolean };

/** A pendant lamp. The words beside it say what the picture shows. */
export function Lamp({ size, lit, faded }: Props): ReactElement {
  const colors = useColors();
  const beamId = useId();
  return (
    <View aria-hidden className={faded ? 'opacity-35' : ''}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={beamId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.beam} stopOpacity="0.75" />
            <Stop offset="1" stopColor={colors.beam} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        {lit && <Path d="M23 60h54l23 40H0z" fill={`url(#${beamId})`} />}
        <Circle cx="50" cy="60" r="10" fill={lit ? colors.beam : colors.bulb} />
        <Path d="M49 2h2v20h3a2 2 0 0 1 2 2v7c14 3 24 14 24 27a2 2 0 0 1-2 2H22a2 2 0 0 1-2-2c0-13 10-24 24-27v-7a2 2 0 0 1 2-2h3z" fill={colors.shade} />
        <Path d="M27 53c2-7 7-12 14-15" stroke={colors.card} strokeOpacity="0.35" strokeWidth="2" strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
}
