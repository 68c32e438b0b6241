import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

export function goHome(): void {
  router.dismissTo('/');
}

/** Stands in for a screen that has nothing to show. */
export function GoHome(): ReactNode {
  useFocusEffect(goHome);
  return null;
}
