import { de } from './de';
import { en } from './en';
import { es } from './es';
import { zhHans } from './zhHans';

export const CATALOGUES = { en, de, es, 'zh-Hans': zhHans };
