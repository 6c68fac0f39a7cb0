import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MEANDER_UNITS, meanderPath } from '@/theme/meander';

interface Props {
  width: number;
  height: number;
  color: string;
}

/** A strip of whole Greek keys. */
export const MeanderBand = memo(function MeanderBand({ width, height, color }: Props): ReactNode {
  const keys = Math.max(1, Math.round(width / height));
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${keys * MEANDER_UNITS} ${MEANDER_UNITS}`}
        preserveAspectRatio="none"
      >
        <Path d={meanderPath(keys)} stroke={color} strokeWidth={0.6} fill="none" />
      </Svg>
    </View>
  );
});
