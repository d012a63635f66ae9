import times from 'lodash/times';
import { countGridColumns } from '../../../src/screens/MetricDetail/services/countGridColumns';

describe('countGridColumns', () => {
  it.each([
    { figure: '350', gridWidth: 326, expected: 3 },
    { figure: '350', gridWidth: 900, expected: 3 },
    { figure: '1,234,567.89', gridWidth: 326, expected: 2 },
    { figure: '1,234,567.89', gridWidth: 128, expected: 1 },
  ])(
    'returns $expected for $figure at a gridWidth of $gridWidth',
    ({ figure, gridWidth, expected }) => {
      const items = times(6, () => ({ value: { figure, unit: 'ml' } }));
      expect(countGridColumns(items, gridWidth)).toBe(expected);
    },
  );

  it('divides four items into two equal rows', () => {
    expect(
      countGridColumns(
        times(4, () => ({ value: { figure: '3' } })),
        326,
      ),
    ).toBe(2);
  });

  it('includes the icon of an active streak in the column width', () => {
    const items = times(3, () => ({
      value: { figure: '3,650', unit: 'days' },
      isActiveStreak: true,
    }));
    expect(countGridColumns(items, 326)).toBe(2);
  });
});
