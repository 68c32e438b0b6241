import { createPiece, createTwoRoundConfig } from '../support/configs';
import { createSessionLog } from '../support/history';
import { parseCsv } from './support/csv';
import { expect, test } from './support/fixtures';

for (const [description, timezoneId, startTime] of [
  ['in the US', 'America/New_York', '2027-01-10T23:59:00-05:00'],
  ['over New Year', 'America/New_York', '2028-12-31T23:59:00-05:00'],
  ['at UTC+13', 'Pacific/Auckland', '2027-01-10T23:59:00+13:00'],
]) {
  test.describe(description, () => {
    test.use({ timezoneId, startTime });

    test('Sunday 23:59 and Monday 00:00 are in different weeks', async ({ app }) => {
      await app.runPartialSession(60);
      await app.runPartialSession(120);
      await app.pressButton('Reports');
      await expect(app.getGroup('Week total')).toHaveText(/^2\.0 min/);
      await app.pressButton('Previous week');
      await expect(app.getImage(/^Sunday.*: 1\.0 min/)).toBeVisible();
    });
  });
}

for (const [startTime, dayLengthHours] of [
  ['2027-03-28T00:00:00+01:00', 23],
  ['2027-10-31T00:00:00+02:00', 25],
]) {
  test.describe(`the week that ends in a ${dayLengthHours}-hour day`, () => {
    test.use({ startTime });

    test('has seven bars and counts each session once', async ({ app }) => {
      await app.runPartialSession(60);
      await app.advanceClock(dayLengthHours * 3600 - 120);
      await app.runPartialSession(60);
      await app.runPartialSession(240);
      await app.pressButton('Reports');
      await expect(app.getGroup('Week total')).toHaveText(/^4\.0 min/);
      await app.pressButton('Previous week');
      await expect(app.getGroup('Week total')).toHaveText(/^2\.0 min/);
      await expect(app.getGroup('Week total').getByRole('img')).toHaveCount(7);
    });
  });
}

test.describe('Home', () => {
  test('resets the minutes of today at midnight', async ({ app }) => {
    await app.runPartialSession(120);
    await expect(app.getImage('Today: 2.0 min')).toBeVisible();
    await app.advanceClock(5 * 3600);
    await expect(app.getImage('Today: 0.0 min')).toBeVisible();
  });

  test('counts the practised days of this week', async ({ app }) => {
    const dates = ['2027-01-10', '2027-01-11', '2027-01-11', '2027-01-13'];
    await app.seedData({ sessions: dates.map((date) => createSessionLog(date)) });
    await expect(app.getText('2 days this week')).toBeVisible();
  });
});

test.describe('with two weeks of history', () => {
  test.beforeEach(async ({ app }) => {
    const sessions = [
      ['2027-01-04', 60],
      ['2027-01-05', 66],
      ['2027-01-12', 72],
    ].map(([date, practiceBpm]) =>
      createSessionLog(date, createTwoRoundConfig({}, { practiceBpm })),
    );
    await app.seedData({ sessions });
    await app.pressButton('Reports');
  });

  test('the change on the prior week is shown', async ({ app }) => {
    await expect(app.getText('−10.0 min (−50%) on the week before')).toBeVisible();
  });

  test('a bar has its split as its accessible name', async ({ app }) => {
    await expect(app.getImage('Tuesday')).toHaveAccessibleName(
      'Tuesday, January 12: 10.0 min; Scales 5.0 min; Etude 3.0 min; Recap 2.0 min',
    );
  });

  test('the trend has 12 weeks', async ({ app }) => {
    const bars = app.getGroup('12-week trend').getByRole('img');
    await expect(bars).toHaveCount(12);
    await expect(bars.nth(10)).toHaveAccessibleName('Jan 4 – Jan 10, 2027: 20.0 min');
  });

  test('the practice tempo of a piece is shown over time', async ({ app }) => {
    await expect(app.getGroup('Practice tempo')).toContainText('60 → 72 BPM');
  });

  test('a deleted session leaves the report', async ({ app }) => {
    await app.getGroup('Sessions').getByRole('button').click();
    await app.pressButton('Delete session');
    await app.answerDialog('Delete');
    await expect(app.getGroup('Week total')).toHaveText(/^0\.0 min/);
  });
});

test('exporting an empty week says so', async ({ app }) => {
  await app.pressButton('Reports');
  await app.pressButton('Export CSV');
  await app.answerDialog('Selected week');
  await expect(app.getText('This week has no sessions.')).toBeVisible();
});

for (const locale of ['de-DE', 'ar-EG']) {
  test.describe(`in locale ${locale}`, () => {
    test.use({ locale });

    test('the CSV has nine fields a row, ASCII numbers and no formula', async ({ app }) => {
      const pieces = ['Étude', '音阶'].map((phaseName, index) =>
        createPiece({ slot: index + 1, phaseName, rounds: 1 }),
      );
      const config = createTwoRoundConfig({
        warmupName: 'Bach, "Air"',
        pieces,
        recapName: '-5 bpm',
      });
      await app.seedData({ sessions: [createSessionLog('2027-01-12', config)] });
      await app.pressButton(app.t('reports.title'));

      const rows = parseCsv((await app.exportCsv(app.t('csv.week'))).text);
      expect(rows.map((row) => Object.keys(row).length)).toEqual(Array(6).fill(9));
      expect(rows.map((row) => `${row.phase_name} ${row.actual_min}`)).toEqual([
        'Bach, "Air" 5.0',
        'Étude 1.0',
        'Étude 6.0',
        '音阶 1.0',
        '音阶 6.0',
        "'-5 bpm 2.0",
      ]);
    });
  });
}
