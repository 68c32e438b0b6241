import { Mutex } from 'async-mutex';

import type { Facing, Recorder } from '../device/capture';
import type { Device } from '../device/device';
import type { TempFile } from '../device/files';
import { renderClickTrack } from '../domain/clickTrack';
import type { Config } from '../domain/config';
import type { Medium } from '../domain/recording';
import { loadRendered } from './renderedSound';
import { type Equipment, type RollEvents, type Rolling, rollTake } from './rollTake';

/**
 * The recap's equipment. On iOS the order matters throughout: the audio mode must allow recording
 * from before the camera opens until after it has closed, or the take has no sound.
 */
export interface Studio {
  /** Falls back on the microphone if there is no `facing` or no camera. Rejects if that fails too. */
  open: (facing: Facing | null, signal: AbortSignal) => Promise<Medium>;
  /** Counts in and records. */
  roll: (events: RollEvents & { onInterrupted: () => void }) => void;
  /** Ends the take, closes, and hands over the file. */
  finish: () => Promise<TempFile | null>;
  /** Frees everything, and throws away a take that is under way. Never fails. */
  close: () => Promise<void>;
  /** True if nothing is open, opening or closing. */
  isClosed: () => boolean;
}

export function createStudio(device: Device, config: Config): Studio {
  const { audio, capture, temp } = device;
  const mutex = new Mutex();
  let resources: Partial<Equipment & { rolling: Rolling; onInterrupted: () => void }> | null = null;

  async function openRecorder(
    facing: Facing | null,
    signal: AbortSignal,
  ): Promise<Recorder | null> {
    if (facing && !signal.aborted) {
      const camera = await capture.openCamera(facing, signal);
      if (camera) return camera;
    }
    return signal.aborted ? null : capture.openMicrophone();
  }

  /** Stores each resource as it is acquired, so that `releaseResources` can undo a partial failure. */
  async function acquireResources(facing: Facing | null, signal: AbortSignal): Promise<Medium> {
    const acquired: typeof resources = {};
    resources = acquired;
    await audio.setMode('recap');

    const track = renderClickTrack(config, config.recapMaxSec);
    const onInterrupted = (): void => acquired.onInterrupted?.();
    const clicks = await loadRendered(device, 'clicks', track, { onInterrupted });
    if (!clicks) throw new Error('The click track could not be prepared');
    acquired.clicks = clicks;

    const recorder = await openRecorder(facing, signal);
    if (!recorder) throw new Error('Neither the camera nor the microphone opened');
    acquired.recorder = recorder;
    return recorder.medium;
  }

  async function releaseResources(): Promise<TempFile | null> {
    if (!resources) return null;
    const { clicks, recorder, rolling } = resources;
    resources = null;
    const file = (await rolling?.stop()) ?? null;
    await recorder?.close();
    clicks?.release();
    // A phone call can make the system refuse a change of mode, which must not cost the take.
    await audio.setMode('practice').catch(() => undefined);
    return file;
  }

  return {
    open: (facing, signal) => mutex.runExclusive(() => acquireResources(facing, signal)),
    roll({ onInterrupted, ...events }) {
      if (!resources?.clicks || !resources.recorder) return events.onEnded();
      resources.onInterrupted = onInterrupted;
      resources.rolling = rollTake(
        { clicks: resources.clicks, recorder: resources.recorder },
        config,
        events,
      );
    },
    finish: () => mutex.runExclusive(releaseResources),
    isClosed: () => resources === null && !mutex.isLocked(),
    async close() {
      const file = await mutex.runExclusive(releaseResources);
      if (file) temp.remove(file);
    },
  };
}
