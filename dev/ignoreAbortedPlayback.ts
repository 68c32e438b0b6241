// A media element rejects `play()` if it is paused before playback begins. That is harmless, but the
// web builds of expo-audio and expo-video leave the rejection unhandled.
addEventListener(
  'unhandledrejection',
  (event) => {
    const reason: unknown = event.reason;
    if (reason instanceof DOMException && reason.name === 'AbortError') {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  },
  { capture: true },
);
