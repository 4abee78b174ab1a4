import type { ReactElement } from 'react';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from './colors';

const STARS = [[28, 118, 0.9], [74, 8, 0.7], [131, 64, 0.6], [212, 7, 0.9], [246, 112, 0.7], [301, 66, 0.6], [366, 152, 0.9], [171, 176, 0.6], [58, 214, 0.7], [322, 238, 0.6]] as const;
const CLOUDS = 'M-20 44a20 20 0 0 1 14-34 28 28 0 0 1 52-6 19 19 0 0 1 30 13 14 14 0 0 1 2 27zM292 96a13 13 0 0 1 2-26 20 20 0 0 1 33-12 30 30 0 0 1 57 2 18 18 0 0 1 16 36z';

/** The soft sky behind every screen. It fades out by mid-screen. */
export function Sky(): ReactElement {
  const colors = useColors();
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-120">
      <Svg width="100%" height="100%" viewBox="0 0 390 480" preserveAspectRatio="xMidYMin slice">
        <Defs>
          {(['haze', 'glow'] as const).map(name => (
            <RadialGradient key={name} id={id + name}>
              <Stop offset="0.35" stopColor={colors[name]} />
              <Stop offset="1" stopColor={colors[name]} stopOpacity="0" />
            </RadialGradient>
          ))}
        </Defs>
        <Ellipse cx="270" cy="130" rx="320" ry="300" fill={`url(#${id}haze)`} />
        <Ellipse cx="110" cy="30" rx="220" ry="230" fill={`url(#${id}glow)`} />
        <Path d={CLOUDS} fill={colors.cloud} opacity="0.6" />
        {STARS.map(([x, y, radius]) => <Circle key={x} cx={x} cy={y} r={radius} fill={colors.star} />)}
      </Svg>
    </View>
  );
}
