import { attachTrack } from '../../../src/domain/audioRef';
import { markEnd, markStart } from '../../../src/domain/passage';
import { createPiece, createTrack } from '../../support/configs';

const MARKS = { passageStartSec: 10, passageEndSec: 30 };

test.each([
  [60, { passageStartSec: 10, passageEndSec: 30 }, false],
  [20.26, { passageStartSec: 10, passageEndSec: 20.2 }, true],
  [4, { passageStartSec: null, passageEndSec: null }, true],
])(
  'attaching a %d s track to the passage 10–30 s gives %j',
  (durationSec, piece, passageFitted) => {
    expect(attachTrack(createPiece(MARKS), createTrack({ durationSec }))).toMatchObject({
      piece,
      passageFitted,
    });
  },
);

test('a start after the end clears the end', () => {
  expect(markStart(MARKS, 40.04, 60)).toEqual({ passageStartSec: 40, passageEndSec: null });
});

test('an end before the start clears the start', () => {
  expect(markEnd(MARKS, 5, 60)).toEqual({ passageStartSec: null, passageEndSec: 5 });
});

test('a passage is at least one second long', () => {
  expect(markStart(MARKS, 29.5, 60).passageStartSec).toBe(29);
  expect(markEnd(MARKS, 10.5, 60).passageEndSec).toBe(11);
});
