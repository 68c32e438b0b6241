import { plusDays } from '../../../src/domain/calendar';
import { writePlanFile } from '../../../src/domain/planFile/write';
import { DEFAULT, piece } from '../../support/configs';
import { planNamed, sessionOn } from '../../support/history';
import { toneWav } from '../../support/signal';

/** A Saturday, so that the week has something to show. */
export const TOUR_TIME = '2027-01-16T18:00:00+01:00';

export const USUAL_NAMES = {
  plan: 'Spring recital',
  phases: ['Scales', 'Bach Minuet', 'Kreutzer No. 2', 'Recap'],
  track: 'Minuet in G.wav',
  note: 'Bars 9–16: long bows, light thumb.',
  variants: 1,
};

export const LONGEST_NAMES = {
  plan: 'Aufnahmeprüfungsvorbereitungen',
  phases: [
    'Tonleitern und Dreiklänge 3 Ok',
    'Violinkonzertsatzdurchführung1',
    '小步舞曲'.repeat(8).slice(0, 30),
    'W'.repeat(30),
  ],
  track: 'Ungarischer_Tanz_Nr_5_fis-Moll_Übungsaufnahme_langsam_2027-01-04.wav',
  note: 'Takt 40–56 ganz langsam, mit viel Bogen und lockerem Daumen üben. '
    .repeat(4)
    .slice(0, 200),
  variants: 3,
};

function routine({ phases, note, variants }, daysAgo = 0) {
  const [warmupName, first, second, recapName] = phases.map((name) =>
    daysAgo % variants === 0 ? name : `${daysAgo % variants}${name.slice(1)}`,
  );
  const practiceBpm = 96 - 4 * Math.floor(daysAgo / 9);
  const pieces = [
    piece({
      phaseName: first,
      listenSec: 40,
      practiceSec: 240 - ((daysAgo * 67) % 150),
      speedPercent: 70,
      speedStepPercent: 15,
      practiceBpm,
      beatsPerBar: 3,
      passageStartSec: 12,
      passageEndSec: 31.5,
      note,
    }),
    piece({
      slot: 2,
      phaseName: second,
      listenSec: 30,
      practiceSec: 180,
      rounds: 2 - (daysAgo % 2),
    }),
  ];
  return { ...DEFAULT, warmupName, recapName, pieces };
}

async function emptyScreens(app, visit) {
  await visit('home-empty');
  for (const screen of ['plans', 'reports', 'recordings', 'settings']) {
    await app.press(app.t(`${screen}.title`));
    await app.text(app.t(screen === 'settings' ? 'settings.privacy' : `${screen}.empty`)).waitFor();
    await visit(screen === 'settings' ? screen : `${screen}-empty`);
    await app.back();
  }
}

async function setup(app, visit, names) {
  const { t } = app;
  const config = routine(names);
  const plans = [planNamed(names.plan, config), planNamed('Sight-reading')];
  const days = Array.from({ length: 80 }, (_, index) => index + 1).filter(
    (daysAgo) => daysAgo % 5 !== 3,
  );
  const sessions = days.map((daysAgo) =>
    sessionOn(plusDays('2027-01-16', -daysAgo), routine(names, daysAgo)),
  );
  await app.load({ config, plans, planId: plans[0].id, sessions });

  await app.press(t('home.editSetup'));
  const card = app.group(t('phase.piece', { slot: 1 }));
  await card.waitFor();
  await visit('setup');
  await app.pick(t('audio.import'), names.track, toneWav(46), card);
  await app.press(t('passage.title'), card);
  await app.pick(
    t('audio.import'),
    'Etude 2.wav',
    toneWav(20),
    app.group(t('phase.piece', { slot: 2 })),
  );
  await app.press(t('audio.library', { total: 2 }), card);
  await visit('setup-passage', card);
  for (const fold of ['setup.speed', 'setup.metronome', 'field.note'])
    await app.press(t(fold), card);
  await app.field(t('field.practiceBpm')).fill('300');
  await visit('setup-options', app.button(t('setup.speed'), card));
  await app.field(t('field.practiceBpm')).fill('96');
  await app.press(t('plans.saveAs'));
  await app.field(t('field.name')).fill(names.plan);
  await visit('dialog-name');
  await app.answer(t('common.save'));
  await app.answer(t('plans.overwrite'));
}

async function plans(app, visit, names) {
  const { t } = app;
  await app.group(names.plan).waitFor();
  await visit('plans');
  await app.press(t('plans.more'), app.group(names.plan));
  await visit('dialog-plan');
  await app.answer(t('common.cancel'));
  const config = {
    ...DEFAULT,
    bpm: 300,
    pieces: [piece({ audioFileName: 'Gavotte.mp3', rounds: 0 })],
  };
  await app.pick(t('plans.import'), 'week.plan.json', writePlanFile({ name: 'Week 3', config }));
  await app.group('Week 3').waitFor();
  await visit('plans-imported');
  await app.back();
}

async function session(app, visit, names) {
  const { t } = app;
  await app.start();
  await visit('warmup');
  await app.pass(312);
  await visit('listen');
  await app.pass(100);
  await app.page.getByTestId('beat-2').waitFor();
  await visit('practice');
  await app.press(t('common.pause'));
  await visit('paused');
  await app.press(t('runner.end'));
  await visit('dialog-end');
  await app.answer(t('common.cancel'));
  await app.press(t('runner.resume'));
  await app.setVisible(false);
  await app.pass(800);
  await app.setVisible(true);
  await visit('away');
  await app.press(t('runner.countAway'));

  await app.pass(3600);
  await app.button(t('recap.wait')).waitFor();
  await visit('recap-get-ready');
  await app.press(t('recap.wait'));
  await visit('recap-prep');
  await app.press(t('common.start'));
  await app.page.getByTestId(/^beat/).waitFor();
  await visit('recap-count-in');
  await app.button(t('recap.stop')).waitFor();
  await app.pass(74);
  await app.page.waitForTimeout(1000);
  await visit('recap-recording');
  await app.press(t('recap.stop'));
  await app.page.getByRole('tab').first().waitFor();
  await visit('review');
  await app.page.getByRole('tab').nth(1).click();
  await visit('review-reference');
  await app.press(t('recap.keep'));
  await app.page.getByRole('radio').nth(3).click();
  await app.field(t('summary.note')).fill(names.note);
  await visit('summary', app.heading(t('summary.completed')));
  await app.press(t('common.done'));
  await app.text(t('home.note')).waitFor();
  await visit('home');
}

async function history(app, visit) {
  const { t } = app;
  await app.press(t('reports.title'));
  await app.group(t('reports.trend')).waitFor();
  await visit('reports');
  await visit('reports-sessions', app.group(t('reports.sessions')));
  await visit('reports-trend', app.group(t('reports.trend')));
  await app.group(t('reports.sessions')).getByRole('button').first().click();
  await app.button(t('takes.delete')).waitFor();
  await visit('session-detail');
  await visit('session-phases', app.group(t('detail.phases')));
  await app.back();
  await app.back();
  await app.press(t('recordings.title'));
  await app.button(t('common.play')).waitFor();
  await visit('recordings');
  await app.press(t('common.play'));
  await app.page.getByRole('tab').first().waitFor();
  await visit('recording');
  await app.open();
}

async function mishaps(app, visit) {
  await app.page.context().clearPermissions();
  await app.start();
  await app.pass(3600);
  await app.button(app.t('recap.openSettings')).waitFor();
  await visit('recap-denied');
  await app.open();
  await visit('home-continue');
}

/** Walks through every screen and state, and calls `visit(name, partToScrollTo)` at each. */
export async function tour(app, visit, names) {
  await app.page.clock.resume();
  for (const leg of [emptyScreens, setup, plans, session, history, mishaps])
    await leg(app, visit, names);
}
