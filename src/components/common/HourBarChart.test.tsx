import { fireEvent, render, screen } from '@testing-library/react-native';
import { colors } from '../../constants/theme';
import { HourBarChart } from './HourBarChart';

const BARS = Array.from({ length: 24 }, () => ({ value: 50, color: colors.fair }));

function renderChart(selectedIndex: number) {
  const onChange = jest.fn();
  render(
    <HourBarChart
      bars={BARS}
      summary="Activity"
      selection={{ index: selectedIndex, description: 'Fair', onChange }}
    />,
  );
  const chart = screen.getByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });
  return { chart, onChange };
}

it('selects the bar under a touch', () => {
  const { chart, onChange } = renderChart(0);

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 65 } });

  expect(onChange).toHaveBeenCalledWith(6);
});

it('ignores a drag past the last bar', () => {
  const { chart, onChange } = renderChart(23);

  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 260 } });

  expect(onChange).not.toHaveBeenCalled();
});

it("selects the next bar on a screen reader's increment action", () => {
  const { chart, onChange } = renderChart(6);

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(onChange).toHaveBeenCalledWith(7);
});
