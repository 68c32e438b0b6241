import * as z from 'zod';

import { configSchema, nameSchema } from './config';

export const planSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  config: configSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Plan = z.infer<typeof planSchema>;

/** What a plan is apart from where and when it was stored. */
export type PlanContent = Pick<Plan, 'name' | 'config'>;
