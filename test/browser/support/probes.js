// Runs in the page before the app. It listens to what the app says and plays, and reaches its database.

const probes = (globalThis.probes = { spoken: [], played: [], blocks: [] });

// Headless Chromium has no voices, so this one takes note of the words and is done at once.
speechSynthesis.speak = (utterance) => {
  probes.spoken.push({ text: utterance.text, lang: utterance.lang, atMs: Date.now() });
  queueMicrotask(() =>
    ['start', 'end'].forEach((type) => utterance.dispatchEvent(new Event(type))),
  );
};

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  block = new Float32Array(2048);
  filled = 0;
  process([[input]]) {
    if (input) this.block.set(input, this.filled);
    this.filled = (this.filled + 128) % this.block.length;
    if (this.filled === 0) this.port.postMessage(this.block.slice()), this.block.fill(0);
    return true;
  }
})`;

/** From here on, every audio element plays through a tap that copies its samples on the audio thread. */
probes.openEars = async (sampleRate) => {
  const context = new AudioContext({ sampleRate });
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([TAP], { type: 'text/javascript' })),
  );
  probes.tap = new AudioWorkletNode(context, 'tap');
  probes.tap.port.onmessage = ({ data }) => probes.blocks.push(data);
  probes.tap.connect(context.destination);
};

/** The samples since the last call, as base64. */
probes.drain = async () => {
  const bytes = new Uint8Array(await new Blob(probes.blocks.splice(0)).arrayBuffer());
  return bytes.toBase64();
};

const tapped = new WeakSet();
const { play } = HTMLMediaElement.prototype;
HTMLAudioElement.prototype.play = function () {
  if (probes.tap && !tapped.has(this))
    probes.tap.context.createMediaElementSource(this).connect(probes.tap);
  tapped.add(this);
  const note = () => probes.played.push({ durationSec: this.duration, atMs: Date.now() });
  this.addEventListener('playing', note, { once: true });
  return play.call(this);
};

const { postMessage } = Worker.prototype;
let lastId = 0;
Worker.prototype.postMessage = function (message) {
  const dbId = message.payload?.dbId;
  probes.sql = (sql, bind) =>
    new Promise((resolve, reject) => {
      const id = --lastId;
      this.addEventListener('message', ({ data }) => {
        if (data.id !== id) return;
        if (data.error) reject(new Error(data.error.message));
        else resolve(data.result.resultRows);
      });
      postMessage.call(this, { id, type: 'exec', payload: { dbId, sql, bind, rowMode: 'array' } });
    });
  postMessage.call(this, message);
};

probes.setVisible = (visible) => {
  Object.defineProperty(document, 'visibilityState', {
    value: visible ? 'visible' : 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
};

probes.mediaFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
