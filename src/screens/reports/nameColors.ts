import type { Share } from '../../domain/week';
import type { Palette } from '../../ui/palettes';

/** The first name of each kind of phase has that kind's colour, as on every other screen. */
export function nameColors(
  split: readonly Share[],
  { phase, chart }: Palette,
): Map<string, string> {
  const firstOfKind = split.filter(
    (share) => split.find(({ kind }) => kind === share.kind) === share,
  );
  const others = split.filter((share) => !firstOfKind.includes(share));
  const taken = firstOfKind.map(({ kind }) => phase[kind]);
  const spare = [...chart, ...Object.values(phase).filter((color) => !taken.includes(color))];
  return new Map([
    ...firstOfKind.map(({ name, kind }) => [name, phase[kind]] as const),
    ...others.map(
      ({ name, kind }, index) => [name, spare[index % spare.length] ?? phase[kind]] as const,
    ),
  ]);
}
