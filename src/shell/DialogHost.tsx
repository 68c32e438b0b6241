import { Mutex } from 'async-mutex';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Platform } from 'react-native';

import { Dialog, type DialogProps } from '../ui/Dialog';

export type DialogWords = Pick<DialogProps, 'title' | 'message'>;

/** Shows a dialog, after any that are waiting, and resolves to its answer: null if it is cancelled. */
type Ask = <Answer>(
  words: DialogWords,
  content: (answer: (value: Answer | null) => void) => ReactNode,
) => Promise<Answer | null>;

export const AskContext = createContext<Ask | null>(null);

export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [turns] = useState(() => new Mutex());
  const [shown, setShown] = useState<{ key: number; props: DialogProps }>();

  const ask = useCallback<Ask>(
    (words, content) =>
      turns.runExclusive(
        () =>
          new Promise((resolve) => {
            const answer: Parameters<typeof content>[0] = (value) => {
              const onDismiss = (): void => resolve(value);
              setShown(
                (open) => open && { ...open, props: { ...open.props, visible: false, onDismiss } },
              );
              // iOS refuses to show a picker, a share sheet or another dialog until this one is gone.
              if (Platform.OS !== 'ios') onDismiss();
            };
            const props = {
              ...words,
              visible: true,
              onCancel: () => answer(null),
              children: content(answer),
            };
            setShown((last) => ({ key: (last?.key ?? 0) + 1, props }));
          }),
      ),
    [turns],
  );

  return (
    <AskContext value={ask}>
      {children}
      {shown && <Dialog key={shown.key} {...shown.props} />}
    </AskContext>
  );
}
