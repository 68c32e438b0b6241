import type { ReactNode } from 'react';

import type { PhaseKind } from '../../domain/timeline';
import { Card } from '../../ui/Card';
import { PhaseBadge } from '../../ui/PhaseBadge';
import { Row } from '../../ui/Stack';
import { Heading } from '../../ui/Text';

interface PhaseCardProps {
  title: string;
  kinds: PhaseKind[];
  /** A control at the end of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function PhaseCard({ title, kinds, action, children }: PhaseCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Row gap="xs">
          {kinds.map((kind) => (
            <PhaseBadge key={kind} kind={kind} />
          ))}
        </Row>
        <Heading fill>{title}</Heading>
        {action}
      </Row>
      {children}
    </Card>
  );
}
