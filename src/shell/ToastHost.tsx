import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { radius, space } from '../ui/tokens';
import { useProvided } from './services';

type Toast = (text: string) => void;

const SHOWN_MS = 5000;

const ToastContext = createContext<Toast | null>(null);

/** Says something in passing. */
export function useToast(): Toast {
  return useProvided(ToastContext);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { ink } = usePalette();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState<{ text: string } | null>(null);
  const toast = useCallback<Toast>((text) => setShown({ text }), []);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <View role="alert" style={[styles.toast, { top: top + space.sm, backgroundColor: ink }]}>
          <Text variant="label" tone="onInk" centered>
            {shown.text}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    padding: space.md,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
