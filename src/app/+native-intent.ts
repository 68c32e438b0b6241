/**
 * No link from outside leads anywhere but Home, and none moves a running app. A file that another app
 * opens is not a route: it arrives through the device's `exchange`.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string {
  return initial ? '/' : '';
}
