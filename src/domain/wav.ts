/**
 * Clicks and tones have nothing above 4 kHz, so this rate loses none of them. It keeps half an hour
 * of clicks under 30 MB, and one sample is still only an eighth of a millisecond.
 */
export const SAMPLE_RATE = 8000;

const BYTES_A_SAMPLE = 2;
const FULL_SCALE = 0x7fff;

export function toSamples(sec: number): number {
  return Math.round(sec * SAMPLE_RATE);
}

/** The 44 bytes that come before the samples of a mono 16-bit PCM file. */
export function wavHeader(sampleCount: number): Uint8Array<ArrayBuffer> {
  const text = (tag: string): number[] => Array.from(tag, (letter) => letter.charCodeAt(0));
  const uint16 = (value: number): number[] => [value & 0xff, (value >>> 8) & 0xff];
  const uint32 = (value: number): number[] => [...uint16(value), ...uint16(value >>> 16)];
  const dataBytes = sampleCount * BYTES_A_SAMPLE;
  const [pcm, mono] = [1, 1];
  return Uint8Array.from(
    [
      [text('RIFF'), uint32(36 + dataBytes), text('WAVE')],
      [text('fmt '), uint32(16), uint16(pcm), uint16(mono), uint32(SAMPLE_RATE)],
      [uint32(SAMPLE_RATE * BYTES_A_SAMPLE), uint16(BYTES_A_SAMPLE), uint16(8 * BYTES_A_SAMPLE)],
      [text('data'), uint32(dataBytes)],
    ].flat(2),
  );
}

/** A struck note: at full `loudness` (0 to 1) at once, and faded to nothing by its end. */
export function strike(hertz: number, sec: number, loudness: number): Int16Array {
  const length = toSamples(sec);
  return Int16Array.from({ length }, (_, index) => {
    const fade = (1 - index / length) ** 3;
    return (
      FULL_SCALE * loudness * fade * Math.sin((2 * Math.PI * hertz * (index + 1)) / SAMPLE_RATE)
    );
  });
}
