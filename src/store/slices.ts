/** Told the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Long jobs go a slice at a time, so that memory stays flat and the screen draws in between. */
export function* inSlices<Item>(
  items: readonly Item[],
  size: number,
  onProgress?: OnProgress,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    onProgress?.(Math.min(1, (start + size) / items.length));
  }
}
