import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../ui/theme';

const SIZE = 132;
const TICK_COUNT = 60;

const TICKS = Array.from({ length: TICK_COUNT }, (_, tick) => {
  const angle = (2 * Math.PI * tick) / TICK_COUNT;
  const point = (inset: number): string => {
    const reach = SIZE / 2 - inset;
    return `${SIZE / 2 + reach * Math.sin(angle)} ${SIZE / 2 - reach * Math.cos(angle)}`;
  };
  return `M${point(2)}L${point(tick % 10 === 0 ? 14 : 9)}`;
});

/** A ring of ticks, lit clockwise as far as `fraction`, around its children. */
export function Dial({ fraction, children }: { fraction: number; children: ReactNode }): ReactNode {
  const { outline, brass } = usePalette();
  const lit = Math.floor(fraction * TICK_COUNT);
  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} strokeLinecap="round">
          <Path
            d={TICKS.slice(lit).join('')}
            stroke={outline}
            strokeOpacity={0.45}
            strokeWidth={2}
          />
          <Path d={TICKS.slice(0, lit).join('')} stroke={brass} strokeWidth={3.5} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
