import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RetryingModal } from '../../src/ui/RetryingModal';
import { Scrubber } from '../../src/ui/Scrubber';
import { Toggle } from '../../src/ui/Toggle';

describe('on iOS, a modal', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    await render(<RetryingModal visible testID="modal" />);
  });

  test('is remounted if it was not presented', async () => {
    const firstInstance = screen.getByTestId('modal');
    await act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByTestId('modal')).not.toBe(firstInstance);
  });

  test('stays mounted once it is presented', async () => {
    const firstInstance = screen.getByTestId('modal');
    await fireEvent(firstInstance, 'show');
    await act(() => jest.advanceTimersByTime(5000));
    expect(screen.getByTestId('modal')).toBe(firstInstance);
  });
});

test('a switch has a native accessibility label', async () => {
  await render(<Toggle label="Voice cues" value onChange={jest.fn()} />);
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Voice cues');
});

test('a screen reader can move the scrubber', async () => {
  const onSeek = jest.fn();
  await render(<Scrubber label="Position" positionSec={10} durationSec={60} onSeek={onSeek} />);
  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(onSeek).toHaveBeenCalledWith(11);
});
