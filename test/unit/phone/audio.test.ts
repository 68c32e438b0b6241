import { createPickedAudio } from '../../support/appHarness';
import {
  getAudiblePlayers,
  getUnreleasedPlayers,
  playback,
  unplugHeadphones,
} from '../../support/native/audioPlayer';
import { audioSession } from '../../support/native/audioSession';
import { createPickedFile } from '../../support/native/systemDialogs';
import { advanceTime, phone } from '../../support/stubbedPhone';

const { audio } = phone;

async function startPlayer(options) {
  await audio.setMode('practice');
  const player = await audio.load(createPickedAudio().uri, options);
  player.play();
  return player;
}

describe('setMode', () => {
  test('recap keeps playback audible while it allows recording', async () => {
    await startPlayer();
    await audio.setMode('recap');
    expect(getAudiblePlayers()).toHaveLength(1);
    expect(audioSession.mode).toMatchObject({
      allowsRecording: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('practice reverts every field that recap set', async () => {
    await audio.setMode('recap');
    await audio.setMode('practice');
    expect(audioSession.mode).toMatchObject({
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
  });
});

describe('load', () => {
  test('polls for the duration when no status event arrives', async () => {
    playback.emitsLoadEvent = false;
    const onLoaded = jest.fn();
    audio.load(createPickedAudio('Etude.wav', 46).uri).then(onLoaded);
    await advanceTime(1);
    expect(onLoaded).toHaveBeenCalledWith(expect.objectContaining({ durationSec: 46 }));
  });

  test('resolves to null and releases the player on an error event', async () => {
    expect(await audio.load(createPickedFile('page.mp3', '<html>').uri)).toBeNull();
    expect(getUnreleasedPlayers()).toEqual([]);
  });

  test('times out when the error event is missed', async () => {
    playback.emitsLoadEvent = false;
    const onLoaded = jest.fn();
    audio.load(createPickedFile('page.mp3', '<html>').uri).then(onLoaded);
    await advanceTime(10);
    expect(onLoaded).toHaveBeenCalledWith(null);
  });
});

describe('a player', () => {
  test('seeks to the exact position', async () => {
    const player = await startPlayer();
    await player.seek(12.5);
    expect(player.positionSec()).toBe(12.5);
  });

  test('preserves pitch at a lower rate', async () => {
    (await startPlayer()).setRate(0.7);
    expect(getAudiblePlayers()).toMatchObject([{ rate: 0.7, preservesPitch: true }]);
  });

  test('stops when it is released', async () => {
    (await startPlayer()).release();
    expect(getAudiblePlayers()).toEqual([]);
  });

  test.each(['play', 'pause', 'positionSec', 'setRate', 'release'])(
    'ignores %s after release',
    async (method) => {
      const player = await startPlayer();
      player.release();
      expect(player[method]).not.toThrow();
    },
  );

  test('reports a pause by the system once', async () => {
    const onInterrupted = jest.fn();
    await startPlayer({ onInterrupted });
    unplugHeadphones();
    await advanceTime(5);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('does not report a pause shorter than its polling interval', async () => {
    const onInterrupted = jest.fn();
    await startPlayer({ onInterrupted });
    const [nativePlayer] = playback.players;
    await advanceTime(0.2);
    nativePlayer.pauseBySystem(false);
    await advanceTime(0.2);
    nativePlayer.play();
    await advanceTime(5);
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test('does not report buffering as an interruption', async () => {
    const onInterrupted = jest.fn();
    await startPlayer({ onInterrupted });
    const [nativePlayer] = playback.players;
    nativePlayer.currentStatus.isBuffering = true;
    nativePlayer.pauseBySystem(false);
    await advanceTime(5);
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test('does not report its own pause as an interruption', async () => {
    const onInterrupted = jest.fn();
    (await startPlayer({ onInterrupted })).pause();
    await advanceTime(5);
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test('reports the end of the file as finished, not as interrupted', async () => {
    const callbacks = { onFinished: jest.fn(), onInterrupted: jest.fn() };
    await startPlayer(callbacks);
    await advanceTime(65);
    expect(callbacks.onFinished).toHaveBeenCalledTimes(1);
    expect(callbacks.onInterrupted).not.toHaveBeenCalled();
  });
});
