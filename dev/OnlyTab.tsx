import { type ReactNode, useEffect, useState } from 'react';

/** After a reload, the old page lets go within this time. */
const HANDOVER_MS = 500;

/** Resolves once no other tab has the app open, and keeps others out until this one closes. */
const turn = new Promise<void>((resolve) => {
  void navigator.locks.request('music-practice-timer', () => new Promise(() => resolve()));
});

/** The browser's SQLite serves one tab at a time. Any other waits, and says why. */
export function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const [hasTurn, setHasTurn] = useState(false);
  const [waited, setWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), HANDOVER_MS);
    void turn.then(() => {
      clearTimeout(timer);
      setHasTurn(true);
    });
  }, []);

  if (hasTurn) return children;
  return (
    waited && (
      <main className="other-tab" lang="en">
        <h1>Already open in another tab</h1>
        <p>Carry on there, or close that tab and the app will open here.</p>
      </main>
    )
  );
}
