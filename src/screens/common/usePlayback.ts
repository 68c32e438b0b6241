import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { Player } from '../../device/audio';
import type { Passage } from '../../domain/passage';
import { useServices } from '../../shell/services';

export interface Playable {
  localPath: string;
  durationSec: number;
}

export interface Playback {
  playing: boolean;
  /** The file is gone or unplayable. */
  failed: boolean;
  positionSec: number;
  durationSec: number;
  /** Finer than `positionSec`, which follows a few times a second. */
  exactPositionSec: () => number;
  play: (passage: Passage) => void;
  toggle: () => void;
  seek: (sec: number) => void;
}

const FOLLOW_MS = 100;

/** Only one preview sounds at a time. */
let stopCurrent: (() => void) | undefined;

/** Plays a stored file. There is a player only while it sounds, so nothing can resume by itself. */
export function usePlayback({ localPath, durationSec }: Playable, autoPlay?: Passage): Playback {
  const { audio, media, lifecycle } = useServices().device;
  const [wanted, setWanted] = useState(autoPlay);
  const [positionSec, setPositionSec] = useState(autoPlay?.startSec ?? 0);
  const [failed, setFailed] = useState(false);
  const player = useRef<Player | null>(null);
  if (!useIsFocused() && wanted) setWanted(undefined);

  useEffect(() => {
    if (!wanted) return;
    const { startSec, endSec } = wanted;
    let over = false;
    let follow: ReturnType<typeof setInterval> | undefined;

    const stop = (): void => setWanted((current) => (current === wanted ? undefined : current));
    function finish(): void {
      setPositionSec(endSec < durationSec ? endSec : 0);
      stop();
    }
    async function start(): Promise<void> {
      const uri = await media.locate(localPath);
      const loaded = uri
        ? await audio.load(uri, { onFinished: finish, onInterrupted: stop })
        : null;
      await loaded?.seek(startSec);
      if (over) return loaded?.release();
      setFailed(!loaded);
      if (!loaded) return stop();
      player.current = loaded;
      loaded.play();
      follow = setInterval(() => {
        const sec = loaded.positionSec();
        if (sec >= endSec) finish();
        else setPositionSec(Math.min(sec, durationSec));
      }, FOLLOW_MS);
    }

    stopCurrent?.();
    stopCurrent = stop;
    void start();
    const stopListening = lifecycle.onPresence(stop);
    return () => {
      over = true;
      stopListening();
      clearInterval(follow);
      player.current?.release();
      player.current = null;
    };
  }, [wanted, localPath, durationSec, audio, media, lifecycle]);

  return {
    playing: wanted !== undefined,
    failed,
    positionSec,
    durationSec,
    exactPositionSec: () => player.current?.positionSec() ?? positionSec,
    play: (passage) => setWanted({ ...passage }),
    toggle: () =>
      setWanted(wanted ? undefined : { startSec: positionSec % durationSec, endSec: Infinity }),
    seek(sec) {
      setPositionSec(sec);
      void player.current?.seek(sec);
    },
  };
}
