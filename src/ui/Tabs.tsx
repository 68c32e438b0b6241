import type { ReactNode } from 'react';

import { Button } from './Button';
import { Row } from './Stack';

interface TabsProps {
  labels: readonly string[];
  selected: number;
  onSelect: (index: number) => void;
}

export function Tabs({ labels, selected, onSelect }: TabsProps): ReactNode {
  return (
    <Row role="tablist" gap="xs" wrap>
      {labels.map((label, index) => (
        <Button
          key={index}
          role="tab"
          aria-selected={index === selected}
          label={label}
          kind={index === selected ? 'primary' : 'secondary'}
          grow
          style={{ paddingHorizontal: 10 }}
          onPress={() => onSelect(index)}
        />
      ))}
    </Row>
  );
}
