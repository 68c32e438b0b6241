import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, ICONS } from './icons';
import { usePalette } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  solid?: boolean;
}

const SOLID: readonly IconName[] = ['play', 'pause', 'stop'];

/** Decoration only: whatever it means is also said in words or in a label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color,
  solid = SOLID.includes(name),
}: IconProps): ReactNode {
  const Glyph = ICONS[name];
  const { ink } = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? ink} fill={solid ? (color ?? ink) : 'none'} />
    </View>
  );
});
