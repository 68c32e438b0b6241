import { writePlanFile } from '../../../src/domain/planFile/write';
import { createPiece, DEFAULT_CONFIG } from '../../support/configs';
import { createToneWav } from '../../support/signal';
import { createSampleData } from './sampleData';

async function visitEmptyScreens(app, onScreen) {
  const { t } = app;
  await onScreen('home-empty');
  for (const screen of ['plans', 'reports', 'recordings']) {
    await app.pressButton(t(`${screen}.title`));
    await app.getText(t(`${screen}.empty`)).waitFor();
    await onScreen(`${screen}-empty`);
    await app.navigateBack();
  }
  await app.pressButton(t('settings.title'));
  await app.getText(t('settings.privacy')).waitFor();
  await onScreen('settings');
  await app.navigateBack();
}

async function visitSetup(app, onScreen, names) {
  const { t } = app;
  const firstPiece = app.getGroup(t('phase.piece', { slot: 1 }));
  const secondPiece = app.getGroup(t('phase.piece', { slot: 2 }));
  await app.pressButton(t('home.editSetup'));
  await firstPiece.waitFor();
  await onScreen('setup');

  await app.pickFile(t('audio.import'), names.track, createToneWav(46), firstPiece);
  await app.pressButton(t('passage.title'), firstPiece);
  await app.pickFile(t('audio.import'), 'Etude 2.wav', createToneWav(20), secondPiece);
  await app.pressButton(t('audio.library', { total: 2 }), firstPiece);
  await onScreen('setup-passage', firstPiece);

  for (const key of ['setup.speed', 'setup.metronome', 'field.note']) {
    await app.pressButton(t(key), firstPiece);
  }
  await app.getField(t('field.practiceBpm')).fill('300');
  await onScreen('setup-options', app.getButton(t('setup.speed'), firstPiece));
  await app.getField(t('field.practiceBpm')).fill('96');

  await app.pressButton(t('plans.saveAs'));
  await app.getField(t('field.name')).fill(names.plan);
  await onScreen('dialog-name');
  await app.answerDialog(t('common.save'));
  await app.answerDialog(t('plans.overwrite'));
}

async function visitPlans(app, onScreen, names) {
  const { t } = app;
  await app.getGroup(names.plan).waitFor();
  await onScreen('plans');
  await app.pressButton(t('plans.more'), app.getGroup(names.plan));
  await onScreen('dialog-plan');
  await app.answerDialog(t('common.cancel'));

  const pieces = [createPiece({ audioFileName: 'Gavotte.mp3', rounds: 0 })];
  const planFile = writePlanFile({
    name: 'Week 3',
    config: { ...DEFAULT_CONFIG, bpm: 300, pieces },
  });
  await app.pickFile(t('plans.import'), 'week.plan.json', planFile);
  await app.getGroup('Week 3').waitFor();
  await onScreen('plans-imported');
  await app.navigateBack();
}

async function visitRunner(app, onScreen) {
  const { t } = app;
  await app.startSession();
  await onScreen('warmup');
  await app.advanceClock(312);
  await onScreen('listen');
  await app.advanceClock(100);
  await app.page.getByTestId(/^beat/).waitFor();
  await onScreen('practice');
  await app.pressButton(t('common.pause'));
  await onScreen('paused');
  await app.pressButton(t('runner.end'));
  await onScreen('dialog-end');
  await app.answerDialog(t('common.cancel'));
  await app.pressButton(t('runner.resume'));
  await app.backgroundApp(800);
  await onScreen('away');
  await app.pressButton(t('runner.countAway'));
  await app.advanceClock(3600);
}

async function visitRecap(app, onScreen, names) {
  const { t, page } = app;
  await app.getButton(t('recap.wait')).waitFor();
  await onScreen('recap-get-ready');
  await app.pressButton(t('recap.wait'));
  await onScreen('recap-prep');
  await app.pressButton(t('common.start'));
  await page.getByTestId(/^beat/).waitFor();
  await onScreen('recap-count-in');
  await app.getButton(t('recap.stop')).waitFor();
  await app.advanceClock(74);
  await page.waitForTimeout(1000);
  await onScreen('recap-recording');
  await app.pressButton(t('recap.stop'));

  await page.getByRole('tab').first().waitFor();
  await onScreen('review');
  await page.getByRole('tab').nth(1).click();
  await onScreen('review-reference');
  await app.pressButton(t('recap.keep'));

  await page.getByRole('radio').nth(3).click();
  await app.getField(t('summary.note')).fill(names.note);
  await onScreen('summary', app.getHeading(t('summary.completed')));
  await app.pressButton(t('common.done'));
  await app.getText(t('home.note')).waitFor();
  await onScreen('home');
}

async function visitHistory(app, onScreen) {
  const { t } = app;
  await app.pressButton(t('reports.title'));
  await app.getGroup(t('reports.trend')).waitFor();
  await onScreen('reports');
  await onScreen('reports-sessions', app.getGroup(t('reports.sessions')));
  await onScreen('reports-trend', app.getGroup(t('reports.trend')));
  await app.getGroup(t('reports.sessions')).getByRole('button').first().click();
  await app.getButton(t('takes.delete')).waitFor();
  await onScreen('session-detail');
  await onScreen('session-phases', app.getGroup(t('detail.phases')));
  await app.navigateBack();
  await app.navigateBack();

  await app.pressButton(t('recordings.title'));
  await app.getButton(t('common.play')).waitFor();
  await onScreen('recordings');
  await app.pressButton(t('common.play'));
  await app.page.getByRole('tab').first().waitFor();
  await onScreen('recording');
  await app.launchApp();
}

async function visitFailureStates(app, onScreen) {
  await app.page.context().clearPermissions();
  await app.runAllRounds();
  await app.getButton(app.t('recap.openSettings')).waitFor();
  await onScreen('recap-denied');
  await app.launchApp();
  await onScreen('home-continue');
}

/** Navigates through every screen and state, calling `onScreen(name, scrollTarget?)` on each. */
export async function visitAllScreens(app, onScreen, names) {
  await app.resumeClock();
  await visitEmptyScreens(app, onScreen);
  await app.seedData(createSampleData(names));
  await visitSetup(app, onScreen, names);
  await visitPlans(app, onScreen, names);
  await visitRunner(app, onScreen);
  await visitRecap(app, onScreen, names);
  await visitHistory(app, onScreen);
  await visitFailureStates(app, onScreen);
}
