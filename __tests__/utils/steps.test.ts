import { mapInSteps, scheduleSteps } from '../../src/utils/steps';

function doubleValueIn10Ms(value) {
  jest.setSystemTime(Date.now() + 10);
  return value * 2;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('scheduleSteps', () => {
  it('passes the result to onResult', () => {
    const onResult = jest.fn();

    scheduleSteps(mapInSteps([1, 2, 3], doubleValueIn10Ms), onResult);
    jest.runAllTimers();

    expect(onResult.mock.calls).toEqual([[[2, 4, 6]]]);
  });

  it('returns to the event loop when the time slice has elapsed', () => {
    const mapItem = jest.fn(doubleValueIn10Ms);

    scheduleSteps(mapInSteps([1, 2, 3, 4], mapItem), jest.fn());
    jest.advanceTimersToNextTimer();

    expect(mapItem).toHaveBeenCalledTimes(2);
  });

  it('does not call onResult after cancellation', () => {
    const onResult = jest.fn();
    const cancelSteps = scheduleSteps(mapInSteps([1, 2, 3, 4], doubleValueIn10Ms), onResult);
    jest.advanceTimersToNextTimer();

    cancelSteps();
    jest.runAllTimers();

    expect(onResult).not.toHaveBeenCalled();
  });
});
