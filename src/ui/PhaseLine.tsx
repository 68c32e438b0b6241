import type { ReactNode } from 'react';

import type { PhaseKind } from '../domain/timeline';
import { PhaseBadge } from './PhaseBadge';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface PhaseLineProps {
  kind: PhaseKind;
  name: string;
  detail?: string;
  amount: string;
}

/** An item in a list of phases. */
export function PhaseLine({ kind, name, detail, amount }: PhaseLineProps): ReactNode {
  return (
    <Row accessible>
      <PhaseBadge kind={kind} />
      <Column gap="none" fill>
        <Text variant="label">{name}</Text>
        {!!detail && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Column>
      <Text>{amount}</Text>
    </Row>
  );
}
