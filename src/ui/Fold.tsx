import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { space } from './tokens';
import { Touchable } from './Touchable';

export interface FoldProps {
  label: string;
  /** What is set inside. */
  summary?: string;
  heldOpen?: boolean;
  children: ReactNode;
}

/** Keeps what is rarely needed out of the way. */
export function Fold({ label, summary, heldOpen = false, children }: FoldProps): ReactNode {
  const { muted } = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const open = unfolded || heldOpen;
  return (
    <Column gap="xs">
      <Divider />
      <Touchable
        label={summary ? `${label}, ${summary}` : label}
        aria-expanded={open}
        onPress={() => setUnfolded(!open || heldOpen)}
      >
        <Row>
          <Column gap="none" fill>
            <Text variant="label">{label}</Text>
            {!!summary && (
              <Text variant="caption" tone="brass" numberOfLines={1}>
                {summary}
              </Text>
            )}
          </Column>
          <Icon name={open ? 'fold' : 'unfold'} color={muted} />
        </Row>
      </Touchable>
      {open && <Column style={styles.content}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
});
