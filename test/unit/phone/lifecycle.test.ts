import { wakeLock } from '../../support/native/keepAwake';
import { setAppState } from '../../support/native/system';
import { flushPromises, phone } from '../../support/stubbedPhone';

const { keepAwake } = phone.lifecycle;

async function backgroundAndResumeApp() {
  await flushPromises();
  setAppState('background');
  setAppState('active');
  await flushPromises();
}

test('the wake lock is reacquired on return to the foreground', async () => {
  keepAwake();
  await backgroundAndResumeApp();
  expect(wakeLock.isHeld).toBe(true);
});

test('a released wake lock is not reacquired', async () => {
  const releaseWakeLock = keepAwake();
  releaseWakeLock();
  await backgroundAndResumeApp();
  expect(wakeLock.isHeld).toBe(false);
});

test('a release waits for a pending acquisition', async () => {
  const releaseWakeLock = keepAwake();
  releaseWakeLock();
  await flushPromises();
  expect(wakeLock.isHeld).toBe(false);
});

test('a rejected acquisition is retried on return to the foreground', async () => {
  wakeLock.error = new Error('No current activity');
  keepAwake();
  await flushPromises();
  wakeLock.error = null;
  await backgroundAndResumeApp();
  expect(wakeLock.isHeld).toBe(true);
});
