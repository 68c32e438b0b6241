import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';

interface NoticeProps {
  icon?: IconName;
  title?: string;
  text: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Something to know, which blocks nothing. */
export function Notice({ icon = 'info', title, text, children }: NoticeProps): ReactNode {
  const { tint, brass } = usePalette();
  return (
    <Column role="status" style={[styles.notice, { backgroundColor: tint }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={brass} />
        <Column gap="xs" fill>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text>{text}</Text>
        </Column>
      </Row>
      {children && (
        <Row gap="sm" wrap>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', padding: space.lg, borderRadius: radius.lg },
  message: { alignItems: 'flex-start' },
});
