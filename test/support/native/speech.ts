// Stub for expo-speech.
import { isOutputAudible } from './audioSession';
import { systemEvents } from './system';

const UTTERANCE_DURATION_MS = 1000;

/** `behavior` is `normal`, `error`, `noCallbacks` or `neverDone`. */
export const speechEngine = {};

export function resetSpeechEngine() {
  Object.assign(speechEngine, { behavior: 'normal', utterances: [], queue: [], timer: null });
}

export function getSpokenTexts() {
  return speechEngine.utterances.map(({ text }) => text);
}

function startNextUtterance() {
  const [utterance] = speechEngine.queue;
  if (!utterance || speechEngine.behavior === 'noCallbacks') return;
  if (speechEngine.behavior === 'error') return speechEngine.queue.shift().options.onError();

  utterance.options.onStart();
  if (speechEngine.behavior === 'neverDone') return;
  speechEngine.timer = setTimeout(() => {
    speechEngine.queue.shift();
    utterance.wasAudible = isOutputAudible();
    utterance.options.onDone();
    startNextUtterance();
  }, UTTERANCE_DURATION_MS);
}

export function speak(text, options) {
  const utterance = { text, options, wasAudible: false };
  speechEngine.utterances.push(utterance);
  speechEngine.queue.push(utterance);
  if (speechEngine.queue.length === 1) speechEngine.timer = setTimeout(startNextUtterance, 0);
}

export async function stop() {
  clearTimeout(speechEngine.timer);
  const stoppedUtterances = speechEngine.queue.splice(0);
  await Promise.resolve();
  for (const { options } of stoppedUtterances) options.onStopped?.();
}

systemEvents.on('audioSessionDeactivated', stop);
