import * as z from 'zod';

import { textUpTo, wholeNumberIn } from './config';
import { LIMITS, NAME_LENGTH } from './limits';

export const settingsSchema = z.object({
  dailyAimMin: wholeNumberIn(LIMITS.dailyAimMin),
  recapAutoStart: z.boolean(),
  learnerName: textUpTo(NAME_LENGTH),
  csvSemicolons: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  dailyAimMin: 30,
  recapAutoStart: true,
  learnerName: '',
  csvSemicolons: false,
};
