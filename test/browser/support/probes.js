// Injected before the app loads. Records its speech and audio output, and exposes its storage.

const probes = { utterances: [], playbackStarts: [], soundStartTimesMs: [] };
globalThis.probes = probes;

// Headless Chromium has no voices, so each utterance is recorded and completes immediately.
speechSynthesis.speak = (utterance) => {
  probes.utterances.push({ text: utterance.text, lang: utterance.lang, atMs: Date.now() });
  queueMicrotask(() => {
    utterance.dispatchEvent(new Event('start'));
    utterance.dispatchEvent(new Event('end'));
  });
};

const BLOCK_SIZE = 2048;
const CAPTURE_WORKLET = `registerProcessor('capture', class extends AudioWorkletProcessor {
  block = new Float32Array(${BLOCK_SIZE});
  offset = 0;
  lastSoundSec = -Infinity;
  process([[input]]) {
    if (input?.some((sample) => sample !== 0)) {
      if (currentTime - this.lastSoundSec > 1) this.port.postMessage({ soundStartMs: Date.now() });
      this.lastSoundSec = currentTime;
    }
    if (input) this.block.set(input, this.offset);
    this.offset = (this.offset + 128) % this.block.length;
    if (this.offset === 0) {
      this.port.postMessage({ block: this.block.slice() });
      this.block.fill(0);
    }
    return true;
  }
})`;

const capturedBlocks = [];
let captureNode;

/** Samples are copied on the audio thread, so a stalled main thread loses none. */
probes.startAudioCapture = async (sampleRate) => {
  const context = new AudioContext({ sampleRate });
  const workletUrl = URL.createObjectURL(new Blob([CAPTURE_WORKLET], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(workletUrl);
  captureNode = new AudioWorkletNode(context, 'capture');
  captureNode.port.onmessage = ({ data }) => {
    if (data.block) capturedBlocks.push(data.block);
    else probes.soundStartTimesMs.push(data.soundStartMs);
  };
  captureNode.connect(context.destination);
};

probes.getCaptureNode = () => captureNode;

probes.getCapturedSec = () => (capturedBlocks.length * BLOCK_SIZE) / captureNode.context.sampleRate;

/** Returns the buffered Float32 samples as base64, and clears the buffer. */
probes.drainSamples = async () => {
  const bytes = new Uint8Array(await new Blob(capturedBlocks.splice(0)).arrayBuffer());
  return bytes.toBase64();
};

const connectedElements = new WeakSet();

function connectToCapture(element) {
  if (!captureNode || connectedElements.has(element)) return;
  captureNode.context.createMediaElementSource(element).connect(captureNode);
  connectedElements.add(element);
}

// Connecting delays playback, so new elements are connected early and only older ones in `play`.
globalThis.Audio = new Proxy(Audio, {
  construct(NativeAudio, args) {
    const element = new NativeAudio(...args);
    connectToCapture(element);
    return element;
  },
});

const { play } = HTMLMediaElement.prototype;
HTMLAudioElement.prototype.play = function () {
  connectToCapture(this);
  const recordStart = () =>
    probes.playbackStarts.push({ durationSec: this.duration, atMs: Date.now() });
  this.addEventListener('playing', recordStart, { once: true });
  return play.call(this);
};

const { start } = MediaRecorder.prototype;
MediaRecorder.prototype.start = function () {
  if (captureNode) probes.recorderStartSec = probes.getCapturedSec();
  start.call(this);
};

// Queries go to the app's own SQLite worker, with negative ids that cannot collide with the app's.
const { postMessage } = Worker.prototype;
let sqliteConnection;
let appQueryCount = 0;
let lastQueryId = 0;

Worker.prototype.postMessage = function (message) {
  appQueryCount++;
  sqliteConnection = { worker: this, dbId: message.payload?.dbId };
  postMessage.call(this, message);
};

probes.executeSql = (sql, bind) =>
  new Promise((resolve, reject) => {
    const { worker, dbId } = sqliteConnection;
    const id = --lastQueryId;
    worker.addEventListener('message', ({ data }) => {
      if (data.id !== id) return;
      if (data.error) reject(new Error(data.error.message));
      else resolve(data.result.resultRows);
    });
    postMessage.call(worker, { id, type: 'exec', payload: { dbId, sql, bind, rowMode: 'array' } });
  });

/** Resolves after a round trip to the worker during which the app sent no query. */
probes.waitForIdleDatabase = async () => {
  let previousCount;
  do {
    previousCount = appQueryCount;
    await probes.executeSql('select 1', []);
  } while (appQueryCount !== previousCount);
};

probes.setVisibility = (visibilityState) => {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
};

probes.getMediaDirectory = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
