import { serializeBackup } from '../../support/history';
import { PageDriver } from './PageDriver';

/** The user flows that tests have in common. */
export class AppDriver extends PageDriver {
  navigateBack() {
    return this.pressButton(this.t('common.back'));
  }

  /** Loads the page from scratch. Stored data persists. */
  async launchApp() {
    await this.page.goto(this.baseUrl);
    await this.getButton(this.t('home.editSetup')).waitFor();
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

  async getLoggedSeconds() {
    return (await this.executeSql('select actual_sec from phase_logs order by position')).flat();
  }
}
