import { NAME_LENGTH } from './limits';

/** Counts code points, so that an emoji or a rare ideograph is one character. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function shorten(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Two names are the same name when their keys are equal. */
export function nameKey(name: string): string {
  // The detour through capitals also folds ß with SS, and the two Greek sigmas.
  return name.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** The name itself if it is free, otherwise the first free one of "Name (2)", "Name (3)"… */
export function freeName(name: string, takenKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let copy = 2; takenKeys.has(nameKey(candidate)); copy++) {
    const suffix = ` (${copy})`;
    candidate = shorten(name, NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** Replaces what iOS, Android or Windows rejects in `name`. Brackets break Android's file URIs. */
export function safeFileName(name: string): string {
  return name
    .replace(/[\\/:*?"<>|[\]\p{Cc}]/gu, '-')
    .replace(/^\.+/, (dots) => '_'.repeat(dots.length))
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1_');
}

/** ".mp3" for "Dance No. 5.MP3", or nothing if the name ends in no plausible extension. */
export function extensionOf(fileName: string): string {
  return /\.[a-z0-9]{2,5}$/i.exec(fileName)?.[0].toLowerCase() ?? '';
}
