import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column } from './Stack';
import { Heading, Text } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice: string;
  level?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, level, children }: EmptyStateProps): ReactNode {
  const { tint, brass } = usePalette();
  return (
    <Column centered style={styles.empty}>
      <Column style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} size={32} color={brass} />
      </Column>
      <Heading level={level} centered>
        {title}
      </Heading>
      <Text tone="muted" centered>
        {advice}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 400, padding: space.lg },
  disc: { padding: space.xl, borderRadius: radius.round },
});
