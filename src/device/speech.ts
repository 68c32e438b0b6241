export interface Voice {
  /** A language and region for which phones have a voice, such as `pt-BR`. */
  tag: string;
  isDeviceLanguage: boolean;
}

/** An engine may call none of these. */
interface SpeechEvents {
  onStart: () => void;
  onDone: () => void;
  onError: () => void;
}

export interface Speech {
  speak: (text: string, voice: Voice, events: SpeechEvents) => void;
  stop: () => void;
}
