/** `inactive` is on screen but covered, as by a call or Control Centre on iOS. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence: () => Presence;
  /** Returns the way to stop listening. */
  onPresence: (listener: (presence: Presence) => void) => () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}
