import type { Player, PlayerOptions } from '../device/audio';
import type { Device } from '../device/device';
import type { Bytes } from '../device/files';

export type SoundDevice = Pick<Device, 'audio' | 'temp' | 'media' | 'speech'>;

/** A player for a WAV that the app renders. Its file lasts until it is released. Null on failure. */
export async function loadRendered(
  { audio, temp }: SoundDevice,
  name: string,
  chunks: Iterable<Bytes>,
  options?: PlayerOptions,
): Promise<Player | null> {
  const file = await temp.write(`${name}.wav`, chunks).catch(() => null);
  if (!file) return null;
  const player = await audio.load(file.uri, options);
  if (!player) {
    temp.remove(file);
    return null;
  }
  return {
    ...player,
    release() {
      player.release();
      temp.remove(file);
    },
  };
}
