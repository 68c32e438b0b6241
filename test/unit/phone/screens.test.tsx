// The screens as React Native components, on the phone adapters.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';

import { ServicesContext } from '../../../src/shell/services';
import { startUp } from '../../../src/shell/startUp';
import {
  addTestRecording,
  createPickedAudio,
  getLoggedSeconds,
  listCacheFiles,
} from '../../support/appHarness';
import { readVideoMetadata } from '../../support/native/camera';
import { systemDialogs } from '../../support/native/systemDialogs';
import { videoPlayers } from '../../support/native/video';
import { shiftClock } from '../../support/sessionHarness';
import { advanceTime, phone } from '../../support/stubbedPhone';

const WAIT_OPTIONS = { timeout: 30_000, interval: 200 };

async function renderApp(device = phone) {
  const { i18n, queries, services: opening } = startUp(device);
  const services = await opening;
  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queries}>{children}</QueryClientProvider>
        </ServicesContext>
      </I18nextProvider>
    );
  }
  await renderRouter('./src/app', { wrapper: Providers });
  return services;
}

/** Simulated presses all have the same coordinates, so they are spaced to avoid a double tap. */
async function pressButton(name) {
  await act(() => advanceTime(0.4));
  await fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

async function runAllRounds() {
  await pressButton('Start');
  await screen.findByText('Skip phase');
  shiftClock(3600);
}

async function recordTake(durationSec) {
  await screen.findByRole('button', { name: 'Stop' }, WAIT_OPTIONS);
  await act(() => advanceTime(durationSec));
  await pressButton('Stop');
  await screen.findByLabelText('Recap video', {}, WAIT_OPTIONS);
}

test('a whole session with a re-record ends in a playable recording', async () => {
  await renderApp();
  systemDialogs.selectedFile = createPickedAudio();
  await pressButton(/^Add reference audio/);
  await screen.findByText(/Etude.wav/);
  await runAllRounds();
  await recordTake(10);
  await pressButton('Re-record');
  await recordTake(20);
  await pressButton('Keep');
  await pressButton('Done');
  await pressButton('Recordings');
  await pressButton(/^Play/);
  await screen.findByLabelText('Recap video');

  expect(readVideoMetadata(videoPlayers.at(-1).uri).hasAudio).toBe(true);
  expect(getLoggedSeconds().at(-1)).toBe(30);
  expect(listCacheFiles()).toEqual([]);
});

test('Re-record pauses and releases the review player', async () => {
  await renderApp();
  await runAllRounds();
  await recordTake(5);
  await pressButton('Re-record');
  expect(videoPlayers).toMatchObject([{ isPlaying: false, isReleased: true }]);
});

test.each([
  [['Edit setup'], 'Total 30:00'],
  [['Plans'], 'No saved plans'],
  [['Settings'], 'Back up'],
  [['Reports', /Etude, 8.0 min/], 'Delete session'],
])('pressing %p shows "%s"', async (buttonNames, expectedText) => {
  const { store } = await renderApp();
  await act(() => addTestRecording(store));
  for (const name of buttonNames) await pressButton(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a screen that throws during a session', () => {
  function ThrowingViewfinder() {
    throw new Error('Render error');
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ ...phone, capture: { ...phone.capture, Viewfinder: ThrowingViewfinder } });
    await runAllRounds();
    await pressButton('Back to Home');
  });

  afterEach(() => jest.restoreAllMocks());

  test('leads back to Home, which offers to continue', async () => {
    expect(await screen.findByText('Continue session')).toBeOnTheScreen();
  });

  test('leaves the session logged', () => {
    expect(getLoggedSeconds()).toEqual([300, 60, 360, 60, 360, 60, 360]);
  });
});
