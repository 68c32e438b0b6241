import { useFormContext, useWatch } from 'react-hook-form';

import type { Config, PieceSetup } from '../../domain/config';

export interface PieceForm {
  path: `pieces.${number}`;
  piece: PieceSetup;
  change: (changes: Partial<PieceSetup>) => void;
}

/** One piece of the form, for controls that read or set several of its fields at once. */
export function usePiece(index: number): PieceForm {
  const path = `pieces.${index}` as const;
  const { setValue } = useFormContext<Config>();
  return {
    path,
    piece: useWatch<Config, typeof path>({ name: path }),
    change(changes) {
      for (const [field, value] of Object.entries(changes)) {
        setValue(`${path}.${field as keyof PieceSetup}`, value, {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
  };
}
