export interface DeviceLanguage {
  /** A language code, with the script for Chinese: `de`, `zh-Hans`, `zh-Hant`. */
  language: string;
  region: string | undefined;
}

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

export function parseTag(tag: string): DeviceLanguage {
  const [, code = '', script, region] =
    /^([a-z]+)(?:-([A-Z][a-z]{3}))?(?:-([A-Z]{2}|\d{3}))?/.exec(tag) ?? [];
  if (code !== 'zh') return { language: code, region };
  const usualScript = TRADITIONAL_REGIONS.includes(region ?? '') ? 'Hant' : 'Hans';
  return { language: `zh-${script ?? usualScript}`, region };
}

/** The first of the device's languages that has a catalogue, or else English. */
export function chooseLanguage<Language extends string>(
  languageTags: readonly string[],
  catalogues: Record<Language | 'en', unknown>,
): Language | 'en' {
  const languages = languageTags.map((tag) => parseTag(tag).language);
  return languages.find((language): language is Language => language in catalogues) ?? 'en';
}
