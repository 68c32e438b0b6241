import { useCallback, useEffect, useState } from 'react';

import { type LocalDate, localDateOf, msUntilMidnight } from '../../domain/calendar';
import { clamp } from '../../domain/limits';
import { useServices } from '../../shell/services';

export interface Reading<Value> {
  value: Value;
  validForMs: number;
}

/** The upper bound catches a clock or a time zone that has been changed. */
const WAIT_MS = { min: 10, max: 60_000 };

/** A value that changes with time. It is read again when it runs out, and on return to the app. */
export function useTimed<Value>(read: () => Reading<Value>): Value {
  const { lifecycle } = useServices().device;
  const [value, setValue] = useState(() => read().value);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function update(): void {
      const reading = read();
      setValue(reading.value);
      clearTimeout(timer);
      timer = setTimeout(update, clamp(reading.validForMs, WAIT_MS));
    }
    update();
    const stopListening = lifecycle.onPresence(update);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [read, lifecycle]);

  return value;
}

export function useToday(): LocalDate {
  const { now } = useServices().device;
  return useTimed(
    useCallback(() => ({ value: localDateOf(now()), validForMs: msUntilMidnight(now()) }), [now]),
  );
}
