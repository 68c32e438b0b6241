import { speechEngine } from '../../support/native/speech';
import { IS_IOS } from '../../support/native/system';
import { flushPromises, phone } from '../../support/stubbedPhone';

function speakText(text, isDeviceLanguage = true) {
  const events = { onStart: jest.fn(), onDone: jest.fn(), onError: jest.fn() };
  phone.speech.speak(text, { tag: 'pt-BR', isDeviceLanguage }, events);
  return events;
}

test('the device language is passed as a full tag on iOS, and omitted on Android', () => {
  speakText('Ouça');
  expect(speechEngine.utterances[0].options.language).toBe(IS_IOS ? 'pt-BR' : undefined);
});

test('another language is passed as a full tag on iOS, and as a bare code on Android', () => {
  speakText('Ouça', false);
  expect(speechEngine.utterances[0].options.language).toBe(IS_IOS ? 'pt-BR' : 'pt');
});

test('a new utterance replaces the queued one', () => {
  speakText('Ouça');
  speakText('Pratique');
  expect(speechEngine.queue).toMatchObject([{ text: 'Pratique' }]);
});

test('a stopped utterance is reported as done', async () => {
  const { onDone } = speakText('Ouça');
  phone.speech.stop();
  await flushPromises();
  expect(onDone).toHaveBeenCalledTimes(1);
});
