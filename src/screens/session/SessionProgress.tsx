import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { currentSec } from '../../domain/progress';
import { usePalette } from '../../ui/theme';
import { useSession } from './sessionActor';

function Filling({ plannedSec }: { plannedSec: number }): ReactNode {
  const { ink } = usePalette();
  const sec = useSession(({ context }) => currentSec(context.progress));
  return (
    <View
      style={[styles.filling, { backgroundColor: ink, width: `${(sec / plannedSec) * 100}%` }]}
    />
  );
}

const Segment = memo(function Segment({
  plannedSec,
  when,
}: {
  plannedSec: number;
  when: 'past' | 'now' | 'ahead';
}): ReactNode {
  const { ink, tint } = usePalette();
  return (
    <View
      style={[
        styles.segment,
        { flexGrow: plannedSec, backgroundColor: when === 'past' ? ink : tint },
      ]}
    >
      {when === 'now' && <Filling plannedSec={plannedSec} />}
    </View>
  );
});

/** The whole session, a segment to each phase. */
export function SessionProgress(): ReactNode {
  const { t } = useTranslation();
  const timeline = useSession(({ context }) => context.timeline);
  const current = useSession(({ context }) => context.progress.done.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('runner.progress')}
      aria-valuemin={0}
      aria-valuemax={timeline.length}
      aria-valuenow={current}
      style={styles.bar}
    >
      {timeline.map(({ plannedSec }, index) => (
        <Segment
          key={index}
          plannedSec={plannedSec}
          when={index === current ? 'now' : index < current ? 'past' : 'ahead'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 10, flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 2, borderRadius: 2, overflow: 'hidden' },
  filling: { height: '100%' },
});
