import { renderHook } from '@testing-library/react-native';
import { useWayMarks } from './useWayMarks';

test('only a position that looks different gives new marks', () => {
  const live = (e, staleSeconds) => ({
    status: 'stale',
    position: { coord: [e, 2] },
    staleSeconds,
  });
  const { result, rerender } = renderHook(useWayMarks, { initialProps: live(1, 6) });
  const first = result.current;
  rerender(live(1, 7));
  expect(result.current).toBe(first);
  rerender(live(1.5, 7));
  expect(result.current).toMatchObject([{ kind: 'position', at: [1.5, 2] }]);
});
