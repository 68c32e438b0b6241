import { writePlanFile } from '../../src/domain/planFile/write';
import { createTwoRoundConfig } from '../support/configs';
import { createPlan } from '../support/history';
import { createToneWav } from '../support/signal';
import { expect, test } from './support/fixtures';

function importPlan(app, name, configOverrides = {}, pieceOverrides = {}) {
  const config = createTwoRoundConfig(configOverrides, pieceOverrides);
  return app.pickFile('Import', 'DOC-0003.bin', writePlanFile({ name, config }));
}

test.describe('importing', () => {
  test.beforeEach(({ app }) => app.pressButton('Plans'));

  for (const name of ['3/4 waltz', '..', '练习']) {
    test(`a plan named ${name} is exported again with its exact name`, async ({ app }) => {
      await importPlan(app, name);
      expect(JSON.parse((await app.shareFile('Export')).text).name).toBe(name);
    });
  }

  test('lists each clamped value', async ({ app }) => {
    await importPlan(app, 'Exam prep', { bpm: 300 }, { rounds: 0 });
    await expect(app.getGroup('Exam prep')).toContainText(
      'Piece 1, Rounds: now 1 Recap tempo (BPM): now 240',
    );
  });

  test('offers to apply the plan', async ({ app }) => {
    await importPlan(app, 'Exam prep');
    await app.pressButton('Apply now');
    await expect(app.getText('2 rounds')).toBeVisible();
  });

  test('rejects a file over 1 MB', async ({ app }) => {
    await app.pickFile('Import', 'video.mp4', Buffer.alloc(1_000_001));
    await expect(app.dialog).toContainText('It is over 1 MB');
  });

  test('with Overwrite keeps the audio of a piece that has no hint', async ({ app }) => {
    await importPlan(app, 'Exam prep');
    await app.pickFile('Attach audio for Etude', 'Own.wav', createToneWav(5));
    await expect(app.getButton('Attach audio for Etude')).toBeHidden();
    await importPlan(app, 'Exam prep', {}, { rounds: 3 });
    await app.answerDialog('Overwrite');
    await expect(app.getGroup('Exam prep')).toContainText('13:30');
    await expect(app.getButton('Attach audio for Etude')).toBeHidden();
  });

  test('resolves a hint to the audio that was attached for an earlier plan', async ({ app }) => {
    await importPlan(app, 'Week 1', {}, { audioFileName: 'Gavotte.mp3' });
    await app.pickFile('Attach audio for Etude', 'AUD-0007.wav', createToneWav(5));
    await expect(app.getButton('Attach audio for Etude')).toBeHidden();
    await importPlan(app, 'Week 2', {}, { audioFileName: 'Gavotte.mp3' });
    await app.pressButton('Apply now, Week 2');
    await expect(app.getText('2 rounds · AUD-0007.wav')).toBeVisible();
  });
});

test.describe('with a saved plan', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedData({ config: createTwoRoundConfig({ bpm: 99 }), plans: [createPlan('Mia')] });
    await app.pressButton('Plans');
  });

  async function choosePlanAction(app, label) {
    await app.pressButton('More, Mia');
    await app.answerDialog(label);
  }

  function getPlanHeadings(app) {
    return app.page.getByRole('group').getByRole('heading');
  }

  for (const [answer, expectedNames] of [
    ['Overwrite', ['MIA']],
    ['Keep both', ['MIA (2)', 'Mia']],
    ['Cancel', ['Mia']],
  ]) {
    test(`importing the same name offers ${answer}`, async ({ app }) => {
      await importPlan(app, 'MIA');
      await app.answerDialog(answer);
      await expect(getPlanHeadings(app)).toHaveText(expectedNames);
    });
  }

  test('saving under the same name asks to overwrite', async ({ app }) => {
    await app.saveAsPlan(' mia ');
    await expect(app.getHeading('A plan named “Mia” already exists')).toBeVisible();
  });

  test('Apply asks before it replaces an unsaved setup', async ({ app }) => {
    await app.pressButton('Apply');
    await app.answerDialog('Apply anyway');
    await expect(app.getText('Filmed at 80 BPM')).toBeVisible();
  });

  test('Rename changes its name', async ({ app }) => {
    await choosePlanAction(app, 'Rename');
    await app.getField('Plan name').fill('Noah');
    await app.answerDialog('Save');
    await expect(getPlanHeadings(app)).toHaveText(['Noah']);
  });

  test('Duplicate adds a numbered copy', async ({ app }) => {
    await choosePlanAction(app, 'Duplicate');
    await expect(getPlanHeadings(app)).toHaveText(['Mia', 'Mia (2)']);
  });

  test('Delete removes it once confirmed', async ({ app }) => {
    await choosePlanAction(app, 'Delete');
    await expect(app.getHeading('Delete “Mia”?')).toBeVisible();
    await app.answerDialog('Delete');
    await expect(app.getText('No saved plans')).toBeVisible();
  });

  test('Edit changes the plan and not the setup', async ({ app }) => {
    await choosePlanAction(app, 'Edit');
    await app.getField('Rounds').fill('4');
    await app.pressButton('Save');
    await expect(app.getGroup('Mia')).toContainText('15:00');
    await app.navigateBack();
    await expect(app.getText('2 rounds')).toBeVisible();
  });
});

test.describe('Open with', () => {
  const planFile = writePlanFile(createPlan('From teacher'));

  test('opens the import', async ({ app }) => {
    await app.openExternalFile('week.plan.json', planFile);
    await expect(app.getButton('Apply now, From teacher')).toBeVisible();
  });

  test('waits until a running session is over', async ({ app }) => {
    await app.startSession();
    await app.openExternalFile('week.plan.json', planFile);
    await app.advanceClock(10);
    await expect(app.timer).toHaveText('4:50');
    await app.endSession();
    await app.pressButton('Done');
    await expect(app.getButton('Apply now, From teacher')).toBeVisible();
  });
});
