// Stub for expo-audio's recorder.
import { randomUUID } from 'node:crypto';

import { toSamples, wavHeader } from '../../../src/domain/wav';
import { audioSession } from './audioSession';
import { disk, writeContainerFile } from './fileSystem';
import { IS_IOS, SharedObject } from './system';

export const microphone = {};

export function resetMicrophone() {
  Object.assign(microphone, {
    recorders: [],
    isAvailable: true,
    writesData: true,
    emitsFinishEvent: true,
  });
}

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'mpeg4' },
    web: {},
  },
};

class AudioRecorder extends SharedObject {
  constructor(options) {
    super();
    this.options = options;
    microphone.recorders.push(this);
  }

  async prepareToRecordAsync() {
    if (!microphone.isAvailable) throw new Error('The microphone is in use');
    if (this.uri) throw new Error('The recorder is already prepared');
    const directory = IS_IOS ? 'ExpoAudio' : 'Audio';
    this.uri = writeContainerFile(`Caches/${directory}/${randomUUID()}.m4a`, '');
  }

  record({ forDuration }) {
    this.assertNotReleased();
    if (IS_IOS && !audioSession.mode.allowsRecording) throw new Error('Recording is not allowed');
    this.startedAtMs = performance.now();
    this.limitTimer = setTimeout(() => this.stop(), forDuration * 1000);
  }

  async stop() {
    this.assertNotReleased();
    clearTimeout(this.limitTimer);
    const durationSec = (performance.now() - this.startedAtMs) / 1000;
    if (microphone.writesData)
      disk.files.set(this.uri, Buffer.from(wavHeader(toSamples(durationSec))));
    if (microphone.emitsFinishEvent) {
      this.emitter.emit('recordingStatusUpdate', { isFinished: true, url: this.uri });
    }
  }
}

export const AudioModule = { AudioRecorder };
