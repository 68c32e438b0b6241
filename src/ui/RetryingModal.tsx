import { type ReactNode, useEffect, useState } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';

const RETRY_INTERVAL_MS = 1000;

/**
 * iOS silently refuses to present a modal over a picker, a share sheet or another modal, and React
 * Native never retries. This component remounts the modal until `onShow` confirms it.
 */
export function RetryingModal(props: Omit<ModalProps, 'onShow'>): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !props.visible) setIsShown(false);
  const isPending = Platform.OS === 'ios' && props.visible && !isShown;

  useEffect(() => {
    if (!isPending) return;
    const interval = setInterval(() => setAttemptCount((count) => count + 1), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPending]);

  return <Modal key={attemptCount} {...props} onShow={() => setIsShown(true)} />;
}
