import type { i18n as I18n } from 'i18next';

import type { CueScript } from '../session/cue';
import { CUES } from './cueWords';
import type { DeviceLanguage } from './language';

export function createCueScript(
  i18n: I18n,
  language: keyof typeof CUES,
  device: DeviceLanguage,
): CueScript {
  const say = i18n.getFixedT(language, 'cues');
  const { voices } = CUES[language];
  return {
    voice: {
      tag: voices.find((tag) => tag.endsWith(`-${device.region}`)) ?? voices[0],
      isDeviceLanguage: language === device.language,
    },
    phase({ kind, name, piece, click }, referenceMissing) {
      // "Warm-up, Warm-up" would tell nobody anything.
      const nameAddsNothing = name === say(kind) || name === i18n.t(`phase.${kind}`);
      const parts = [
        say(kind),
        !nameAddsNothing && name,
        piece && say('round', { round: piece.round, rounds: piece.rounds }),
        click && say('tempo', { bpm: click.bpm }),
        kind === 'recap' && say('getReady'),
        referenceMissing && say('referenceMissing'),
      ];
      return parts.filter(Boolean).join(say('comma'));
    },
    finish: say('finish'),
  };
}
