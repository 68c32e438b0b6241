import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createLocale } from '../../../src/i18n/locale';
import { serializeBackup } from '../../support/history';

const DOUBLE_TAP_WINDOW_MS = 400;

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Page object for the whole app. Controls are located by role and accessible name. */
export class AppDriver {
  static async attachToPage(page, baseUrl, locale = 'en-US') {
    await page.addInitScript({ path: path.join(__dirname, 'probes.js') });
    // A reload during a session simulates a process kill, so the beforeunload prompt is accepted.
    page.on('dialog', (dialog) => dialog.accept());
    return new AppDriver(page, baseUrl, locale);
  }

  constructor(page, baseUrl, locale) {
    this.page = page;
    this.baseUrl = baseUrl;
    this.isClockPaused = false;
    this.t = createLocale([locale]).i18n.t;
    this.dialog = page.getByRole('dialog');
    this.timer = page.getByRole('timer');
  }

  /** Matches an accessible name that is `label`, or `label` followed by a comma and a subject. */
  getButton(label, scope = this.page) {
    return scope.getByRole('button', { name: new RegExp(`^${escapeRegExp(label)}(,|$)`) });
  }

  getGroup(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getImage(name) {
    return this.page.getByRole('img', { name });
  }

  getField(name, scope = this.page) {
    return scope.getByRole('textbox', { name, exact: true });
  }

  getSwitch(name, scope = this.page) {
    return scope.getByRole('switch', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** While the clock runs, presses are spaced so that the app does not take two for a double tap. */
  async pressButton(label, scope = this.page) {
    if (!this.isClockPaused) await this.page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
    await this.getButton(label, scope).click();
  }

  answerDialog(label) {
    return this.pressButton(label, this.dialog);
  }

  navigateBack() {
    return this.pressButton(this.t('common.back'));
  }

  /** Loads the page from scratch. Stored data persists. */
  async launchApp() {
    await this.page.goto(this.baseUrl);
    await this.getButton(this.t('home.editSetup')).waitFor();
  }

  async pickFile(buttonLabel, fileName, content, scope = this.page) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonLabel, scope),
    ]);
    await chooser.setFiles({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Presses a button that opens the share sheet, and returns the file that it offers. */
  async shareFile(buttonLabel, scope = this.page) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      this.pressButton(buttonLabel, scope),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Starts on Reports. */
  async exportCsv(rangeLabel) {
    await this.pressButton(this.t('csv.export'));
    return this.shareFile(rangeLabel, this.dialog);
  }

  /** Starts and ends on Home. */
  async restoreBackup(backupText) {
    await this.pressButton(this.t('settings.title'));
    await this.pickFile(this.t('backup.restore'), 'backup.jsonl', backupText);
    await this.answerDialog(this.t('backup.restore'));
    await this.getHeading(this.t('backup.restored')).waitFor({ timeout: 120_000 });
    await this.answerDialog(this.t('common.ok'));
    await this.navigateBack();
  }

  /** Starts and ends on Home. `data` takes the fields of `serializeBackup`. */
  seedData(data) {
    return this.restoreBackup(serializeBackup(data));
  }

  /** Starts and ends on Home. Requires one piece, and an empty track library. */
  async addReferenceAudio(fileName, content) {
    await this.pickFile(this.t('home.addAudio'), fileName, content);
    await this.page.getByText(fileName).waitFor();
  }

  /** Starts on Setup or Plans. */
  async saveAsPlan(name) {
    await this.pressButton(this.t('plans.saveAs'));
    await this.getField(this.t('field.name')).fill(name);
    await this.answerDialog(this.t('common.save'));
  }

  /** Starts on Home, and ends on Session detail. */
  async openLatestSession() {
    await this.pressButton(this.t('reports.title'));
    await this.getGroup(this.t('reports.sessions')).getByRole('button').first().click();
  }

  async startSession() {
    await this.pressButton(this.t('common.start'));
    await this.getButton(this.t('runner.skip')).waitFor();
  }

  async endSession() {
    await this.pressButton(this.t('runner.end'));
    await this.answerDialog(this.t('runner.endConfirm'));
  }

  async pauseClockAt(time) {
    await this.page.clock.install({ time: Date.parse(time) - 60_000 });
    await this.page.clock.pauseAt(time);
    this.isClockPaused = true;
  }

  async resumeClock() {
    await this.page.clock.resume();
    this.isClockPaused = false;
  }

  advanceClock(seconds) {
    return this.page.clock.fastForward(seconds * 1000);
  }

  /** Starts and ends on Home. The session ends early, after `seconds`. */
  async runPartialSession(seconds) {
    await this.startSession();
    await this.advanceClock(seconds);
    await this.endSession();
    await this.pressButton(this.t('common.done'));
  }

  /** Starts on Home, and ends on Recap prep or, if `recapOn` is false, on Summary. */
  async runAllRounds() {
    await this.startSession();
    await this.advanceClock(3600);
  }

  /** Like `runAllRounds`, for a page on the real clock. The delay avoids the double-tap guard. */
  async skipAllRounds() {
    await this.startSession();
    const skipButton = this.getButton(this.t('runner.skip'));
    while (await skipButton.isVisible()) {
      await skipButton.click();
      await this.page.waitForTimeout(500);
    }
  }

  /** Starts on Recap prep. Resumes the clock, because the count-in follows real playback. */
  async startTake() {
    await this.resumeClock();
    await this.pressButton(this.t('common.start'));
    await this.getButton(this.t('recap.stop')).waitFor();
  }

  /** Starts on Recap prep, and ends on Recap review. */
  async recordTake() {
    await this.startTake();
    await this.page.waitForTimeout(1000);
    await this.pressButton(this.t('recap.stop'));
    await this.getButton(this.t('recap.keep')).waitFor();
  }

  /** Starts and ends on Home. `withTake` must match the setup's `recapOn`. */
  async completeSession({ withTake = false } = {}) {
    await this.runAllRounds();
    if (withTake) {
      await this.recordTake();
      await this.pressButton(this.t('recap.keep'));
    }
    await this.pressButton(this.t('common.done'));
  }

  async backgroundApp(seconds) {
    await this.page.evaluate(() => probes.setVisibility('hidden'));
    await this.advanceClock(seconds);
    await this.page.evaluate(() => probes.setVisibility('visible'));
  }

  /** Simulates "Open with", which the browser entry implements as a file drop. */
  openExternalFile(fileName, text) {
    return this.page.evaluate(
      (file) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([file.text], file.fileName));
        dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      { fileName, text },
    );
  }

  getSpokenTexts() {
    return this.page.evaluate(() => probes.utterances.map(({ text }) => text));
  }

  waitForPendingWrites() {
    return this.page.evaluate(() => probes.waitForIdleDatabase());
  }

  async executeSql(sql, params = []) {
    await this.waitForPendingWrites();
    return this.page.evaluate((query) => probes.executeSql(query.sql, query.params), {
      sql,
      params,
    });
  }

  async getLoggedSeconds() {
    return (await this.executeSql('select actual_sec from phase_logs order by position')).flat();
  }

  listMediaFiles() {
    return this.page.evaluate(async () =>
      Array.fromAsync((await probes.getMediaDirectory()).keys()),
    );
  }

  deleteMediaFile(fileName) {
    return this.page.evaluate(
      async (name) => (await probes.getMediaDirectory()).removeEntry(name),
      fileName,
    );
  }
}
