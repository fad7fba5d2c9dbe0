import { act, renderHook } from '@testing-library/react-native';
import { useThrottledValue } from '../../../src/screens/search/useThrottledValue';

test('a burst of changes yields only its last value, after the interval', () => {
  const { result, rerender } = renderHook(
    value => useThrottledValue(value, 300),
    { initialProps: '' },
  );

  ['r', 'ra', 'ramen'].forEach(value => rerender(value));
  expect(result.current).toBe('');

  act(() => jest.advanceTimersByTime(300));
  expect(result.current).toBe('ramen');
});
