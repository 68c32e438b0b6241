import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';

/** Longer notes use a smaller font, so that they fit without scrolling. */
const MAX_SHORT_NOTE_LENGTH = 60;

const VARIANTS = {
  regular: { short: 'title', long: 'lead' },
  compact: { short: 'heading', long: 'label' },
} as const;

export function TeacherNote({ note, isCompact }: { note: string; isCompact: boolean }): ReactNode {
  const { short, long } = isCompact ? VARIANTS.compact : VARIANTS.regular;
  return (
    <Text
      variant={note.length > MAX_SHORT_NOTE_LENGTH ? long : short}
      tone="brass"
      centered
      style={styles.note}
    >
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 0 },
});
