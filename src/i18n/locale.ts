import { createInstance, type i18n as I18n } from 'i18next';

import type { CueScript } from '../session/cue';
import { createCueScript } from './cueScript';
import { CUES } from './cueWords';
import { createFormat, type Format } from './format';
import { chooseLanguage, parseTag } from './language';
import { CATALOGUES } from './ui/catalogues';

export interface Locale {
  i18n: I18n;
  format: Format;
  cues: CueScript;
}

/** The screens and the cues each use the first of the device's languages that they have words for. */
export function createLocale(languageTags: readonly string[]): Locale {
  const language = chooseLanguage(languageTags, CATALOGUES);
  const cueLanguage = chooseLanguage(languageTags, CUES);
  const device = parseTag(languageTags[0] ?? 'en');

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { ui: CATALOGUES[language] } },
    defaultNS: 'ui',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.addResourceBundle(cueLanguage, 'cues', CUES[cueLanguage].words);

  return {
    i18n,
    format: createFormat(device.region ? `${language}-${device.region}` : language, i18n.t),
    cues: createCueScript(i18n, cueLanguage, device),
  };
}
