import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createLocale } from '../../../src/i18n/locale';

const DOUBLE_TAP_WINDOW_MS = 400;

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Primitive operations on the page: controls by role and accessible name, the clock and probes. */
export class PageDriver {
  static async attachToPage(page, baseUrl, locale = 'en-US') {
    await page.addInitScript({ path: path.join(__dirname, 'probes.js') });
    // A reload during a session simulates a process kill, so the beforeunload prompt is accepted.
    page.on('dialog', (dialog) => dialog.accept());
    return new this(page, baseUrl, locale);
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
