import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Slot } from '../../domain/config';
import type { SessionLog } from '../../domain/sessionLog';
import { factLine } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function SessionFacts({ session }: { session: SessionLog }): ReactNode {
  const { t } = useTranslation();

  function piece(slot: Slot, label: string | null): [string, string] {
    const phaseName = session.phases.find(({ pieceSlot }) => pieceSlot === slot)?.phaseName;
    return [t('phase.piece', { slot }), factLine(phaseName !== label && phaseName, label)];
  }

  const facts: [name: string, value: string | null][] = [
    [t('detail.plan'), session.planName],
    piece(1, session.piece1Label),
    piece(2, session.piece2Label),
    [
      t('summary.rating'),
      session.rating === null ? null : t('summary.stars', { rating: session.rating }),
    ],
    [t('summary.note'), session.note],
  ];

  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Column key={name} role="group" aria-label={name} gap="none">
            <Text variant="caption" tone="muted">
              {name}
            </Text>
            <Text>{value}</Text>
          </Column>
        ))}
    </Card>
  );
}
