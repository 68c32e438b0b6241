import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text, type Tone } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { fill: 'ink', tone: 'onInk' },
  secondary: { fill: 'tint', tone: 'ink' },
  danger: { fill: 'tint', tone: 'danger' },
  quiet: { fill: null, tone: 'ink' },
  link: { fill: null, tone: 'brass' },
} as const satisfies Record<string, { fill: string | null; tone: Tone }>;

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** What the button acts on, for a screen reader, where several have the same label. */
  about?: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** Shows the icon alone, and keeps the label for screen readers. */
  iconOnly?: boolean;
  large?: boolean;
  /** Shares out the room in a row. */
  grow?: boolean;
}

export function Button({
  label,
  about,
  kind = 'secondary',
  icon,
  iconOnly,
  large,
  grow,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      {...props}
      label={about ? `${label}, ${about}` : label}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        !iconOnly && styles.withText,
        kind === 'link' && styles.link,
        large && styles.large,
        grow && styles.grow,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={palette[tone]} size={large ? 26 : 20} />}
      {!iconOnly && (
        <Text variant={large ? 'title' : 'label'} tone={tone} centered={kind !== 'link'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  withText: { maxWidth: '100%', paddingHorizontal: space.lg, paddingVertical: space.xs },
  link: { alignSelf: 'flex-start', justifyContent: 'flex-start', paddingHorizontal: 0 },
  large: { minHeight: 68, gap: space.md, borderRadius: radius.lg },
  grow: { flexGrow: 1 },
});
