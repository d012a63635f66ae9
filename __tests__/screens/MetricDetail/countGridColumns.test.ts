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
      expect(countGridColumns([{ value: { figure, unit: 'ml' } }], gridWidth)).toBe(expected);
    },
  );
});
