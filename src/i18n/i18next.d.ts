import type { CueWords } from './cueWords';
import type { en } from './ui/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'ui';
    resources: { ui: typeof en; cues: CueWords };
  }
}
