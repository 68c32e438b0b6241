import { CUES } from '../../../src/i18n/cueWords';
import { createLocale } from '../../../src/i18n/locale';
import { CATALOGUES } from '../../../src/i18n/ui/catalogues';

const PHASE = { kind: 'practice', name: 'Etude', piece: { round: 2, rounds: 3 } };

/** Replaces each text in `catalogue` with the sorted list of its placeholders. */
function extractPlaceholders(catalogue) {
  if (typeof catalogue === 'string') return (catalogue.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test.each(Object.keys(CATALOGUES))(
  'the %s catalogue has the placeholders of the English one',
  (language) => {
    expect(extractPlaceholders(CATALOGUES[language])).toEqual(extractPlaceholders(CATALOGUES.en));
  },
);

test.each(Object.keys(CUES))(
  'the %s cues have the placeholders of the English ones',
  (language) => {
    expect(extractPlaceholders(CUES[language].words)).toEqual(extractPlaceholders(CUES.en.words));
  },
);

test.each([
  ['en-DE', 'en', 'en-US', 'Practice, Etude, round 2 of 3'],
  ['de-AT', 'de', 'de-DE', 'Üben, Etude, Runde 2 von 3'],
  ['zh-Hans-CN', 'zh-Hans', 'zh-CN', '练习，Etude，第2轮，共3轮'],
  ['zh-TW', 'en', 'zh-TW', '練習，Etude，第2輪，共3輪'],
  ['pt-PT', 'en', 'pt-PT', 'Pratique, Etude, rodada 2 de 3'],
  ['ar-EG', 'en', 'en-US', 'Practice, Etude, round 2 of 3'],
])(
  'a %s device gets %s screens and a %s voice',
  (languageTag, expectedLanguage, expectedVoice, expectedCue) => {
    const { i18n, cues } = createLocale([languageTag]);
    expect([i18n.language, cues.voice.tag, cues.phase(PHASE, false)]).toEqual([
      expectedLanguage,
      expectedVoice,
      expectedCue,
    ]);
  },
);

test.each(['<b>&', '{{name}}', '$t(common.ok)', '$&'])(
  'the name %s is interpolated verbatim',
  (name) => {
    expect(createLocale(['en']).i18n.t('common.deleteNamed', { name })).toBe(`Delete “${name}”?`);
  },
);

test.each([
  ['en-US', '12.5 min', 'Jan 11 – Jan 17, 2027'],
  ['de-DE', '12,5 Min.', '11. Jan. – 17. Jan. 2027'],
  ['zh-CN', '12.5 分钟', '2027年1月11日 – 1月17日'],
])('%s formats numbers and dates for its region', (languageTag, expectedMinutes, expectedRange) => {
  const { format } = createLocale([languageTag]);
  expect(format.minutes(125)).toBe(expectedMinutes);
  expect(format.range({ from: '2027-01-11', to: '2027-01-17' })).toBe(expectedRange);
});
