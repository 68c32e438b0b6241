import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Share } from '../../domain/week';
import { useServices } from '../../shell/services';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface LegendProps {
  split: readonly Share[];
  colors: ReadonlyMap<string, string>;
  /** The name that the chart shows alone. */
  chosen: string | null;
  onChoose: (name: string | null) => void;
}

/** Tapping a name shows it alone in the chart, so that telling colours apart is never needed. */
export function Legend({ split, colors, chosen, onChoose }: LegendProps): ReactNode {
  const { format } = useServices();
  const { tint } = usePalette();
  return (
    <View>
      {split.map(({ name, tenths }) => (
        <Touchable
          key={name}
          role="checkbox"
          aria-checked={name === chosen}
          label={`${name}, ${format.minutes(tenths)}`}
          style={[styles.entry, name === chosen && { backgroundColor: tint }]}
          onPress={() => onChoose(name === chosen ? null : name)}
        >
          <View style={[styles.swatch, { backgroundColor: colors.get(name) }]} />
          <Text fill>{name}</Text>
          <Text variant="label">{format.minutes(tenths)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  swatch: { width: 16, height: 16, borderRadius: 4 },
});
