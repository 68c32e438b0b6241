import { hasBackupMarker } from '../backupFile';
import { MEGABYTE } from '../limits';
import { decodeText, parseJson } from '../textFile';
import { fitPlan, type FittedPlan } from './fit';
import {
  envelopeSchema,
  type FieldPlace,
  PLAN_VERSION,
  type PlanField,
  planFileSchema,
} from './schema';

export const PLAN_MAX_BYTES = MEGABYTE;

export type PlanRefusal =
  | { refused: 'notText' | 'damaged' | 'isBackup' | 'notAPlan' | 'newer' }
  | ({ refused: 'field' } & FieldPlace);

function placeOf(path: readonly PropertyKey[]): FieldPlace {
  const index = path.find((step) => typeof step === 'number');
  return {
    field: path.findLast((step) => typeof step === 'string') as PlanField,
    piece: index === undefined ? null : index + 1,
  };
}

/** The plan in a file, within every limit, or the reason why there is none. */
export function readPlanFile(
  bytes: Uint8Array,
  defaultRecapName: string,
): FittedPlan | PlanRefusal {
  const text = decodeText(bytes);
  if (text === null) return { refused: 'notText' };
  const json = parseJson(text);
  if (json === undefined) return { refused: hasBackupMarker(text) ? 'isBackup' : 'damaged' };

  const version = envelopeSchema.safeParse(json).data?.version ?? 0;
  if (version !== PLAN_VERSION) return { refused: version > PLAN_VERSION ? 'newer' : 'notAPlan' };

  const { data, error } = planFileSchema.safeParse(json);
  if (error) return { refused: 'field', ...placeOf(error.issues[0]?.path ?? ['config']) };
  return fitPlan(data, defaultRecapName);
}
