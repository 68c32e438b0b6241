/** A length as m:ss. */
export function clockText(sec: number): string {
  const whole = Math.round(sec);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Chinese and Japanese keyboards type full-width digits; Arabic and Persian ones have their own. */
function withAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** A typed whole number, or NaN. */
export function parseWholeNumber(text: string): number {
  const digits = withAsciiDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A typed length in seconds, or NaN. A number with no colon counts in units of `bareUnitSec`. */
export function parseLength(text: string, bareUnitSec: number): number {
  const clock = /^(\d*):([0-5]\d)$/.exec(withAsciiDigits(text));
  return clock ? Number(clock[1]) * 60 + Number(clock[2]) : parseWholeNumber(text) * bareUnitSec;
}
