import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createLocale } from '../../../src/i18n/locale';
import { backupText } from '../../support/history';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Works the app as a learner does, by the names of its controls. */
export async function drive(page, { url, locale = 'en-US' }) {
  const { t } = createLocale([locale]).i18n;
  await page.addInitScript({ path: path.join(__dirname, 'probes.js') });
  // A reload in mid-session stands for a kill, which nobody is asked about.
  page.on('dialog', (dialog) => dialog.accept());

  const app = {
    page,
    t,
    dialog: page.getByRole('dialog'),
    timer: page.getByRole('timer'),
    /** By its label, whatever it goes on to say about its subject. */
    button: (label, within = page) =>
      within.getByRole('button', { name: new RegExp(`^${escaped(label)}(,|$)`) }),
    group: (name) => page.getByRole('group', { name, exact: true }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    field: (name, within = page) => within.getByRole('textbox', { name, exact: true }),
    toggle: (name, within = page) => within.getByRole('switch', { name, exact: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    press: (label, within = page) => app.button(label, within).click(),
    answer: (label) => app.press(label, app.dialog),
    back: () => app.press(t('common.back')),

    async open() {
      await page.goto(url);
      await app.button(t('home.editSetup')).waitFor();
    },

    /** Presses a button and hands the picker a file. */
    async pick(label, name, content, within = page) {
      const chooser = page.waitForEvent('filechooser');
      await app.press(label, within);
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    },

    /** The file that an action shares. */
    async shared(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },

    async exportCsv(scope) {
      await app.press(t('csv.export'));
      return app.shared(() => app.answer(scope));
    },

    /** From Home: gives the app a setup, plans or a history, by restoring a backup. */
    async load(contents) {
      await app.press(t('settings.title'));
      await app.pick(t('backup.restore'), 'backup.jsonl', backupText(contents));
      await app.answer(t('backup.restore'));
      await app.heading(t('backup.restored')).waitFor({ timeout: 120_000 });
      await app.answer(t('common.ok'));
      await app.back();
    },

    /** From Home: gives the first piece the app's first track. */
    async addTrack(name, content) {
      await app.pick(t('home.addAudio'), name, content);
      await page.getByText(name).waitFor();
    },

    async start() {
      await app.press(t('common.start'));
      await app.button(t('runner.skip')).waitFor();
    },

    pass: (seconds) => page.clock.fastForward(seconds * 1000),
    now: () => page.evaluate(() => Date.now()),
    setVisible: (visible) => page.evaluate((value) => probes.setVisible(value), visible),

    /** From Recap prep. The count-in follows real sound, so the clock runs from here on. */
    async beginTake() {
      await page.clock.resume();
      await app.press(t('common.start'));
      await app.button(t('recap.stop')).waitFor();
    },

    async film(seconds = 1) {
      await app.beginTake();
      await page.waitForTimeout(1000);
      await app.pass(seconds - 1);
      await app.press(t('recap.stop'));
      await app.button(t('recap.keep')).waitFor();
    },

    async end() {
      await app.press(t('runner.end'));
      await app.answer(t('runner.endConfirm'));
    },

    /** From Home and back: a whole session, with a kept take if `filmSec` is given. */
    async practise({ filmSec = 0 } = {}) {
      await app.start();
      await app.pass(3600);
      if (filmSec) {
        await app.film(filmSec);
        await app.press(t('recap.keep'));
      }
      await app.press(t('common.done'));
    },

    spoken: () => page.evaluate(() => probes.spoken.map(({ text }) => text)),
    sql: (sql, params = []) => page.evaluate((query) => probes.sql(...query), [sql, params]),
    loggedSeconds: async () =>
      (await app.sql('select actual_sec from phase_logs order by position')).flat(),
    mediaFiles: () =>
      page.evaluate(async () => Array.fromAsync((await probes.mediaFolder()).keys())),
    loseFile: (name) =>
      page.evaluate(async (entry) => (await probes.mediaFolder()).removeEntry(entry), name),
  };
  return app;
}
