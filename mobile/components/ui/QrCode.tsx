import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colours } from '@/constants/theme';

interface Props {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 160 }: Props): ReactNode {
  const code = encode(value, { ecc: 'M', border: 2 });
  const squares = code.data
    .flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Rect width={code.size} height={code.size} fill={colours.surface} />
        <Path d={squares} fill={colours.ink} />
      </Svg>
    </View>
  );
}
