import clamp from 'lodash/clamp';
import { getWeekday, type DayIndex } from '../../src/analytics/day';
import { MAX_RATING, MIN_RATING } from '../../src/models/limits';
import type { SeededRandom } from './random';

export const DEMO_DAY_COUNT = 365;

const MEAN_SLEEP_HOURS = 7.4;
const MEAN_COFFEE_COUNT = 2;
const SLEEP_STREAK_DAYS = 6;
const SLEEP_STREAK_MIN_HOURS = 7.1;

// Indexed by weekday, from Sunday.
const RUN_PROBABILITIES = [0.7, 0.15, 0.55, 0.2, 0.55, 0.15, 0.35];
const MEAN_COFFEE_COUNTS = [1.4, 2.7, 2.3, 2.3, 2.1, 1.9, 1.5];

/** The variables that several metrics depend on. */
export interface SimulatedDay {
  day: DayIndex;
  daysAgo: number;
  weekday: number;
  hasRun: boolean;
  coffeeCount: number;
  /** The night that ends on this day. */
  sleepHours: number;
  sleepQuality: number;
  mood: number;
}

function toRating(score: number): number {
  return clamp(Math.round(score), MIN_RATING, MAX_RATING);
}

/**
 * Returns the days up to today, oldest first, with three correlations: coffee with the next
 * day's sleep (negative), sleep with mood, and running with mood.
 */
export function simulateDays(today: DayIndex, random: SeededRandom): SimulatedDay[] {
  const days: SimulatedDay[] = [];
  let previousCoffeeCount = MEAN_COFFEE_COUNT;

  for (let daysAgo = DEMO_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const day = today - daysAgo;
    const weekday = getWeekday(day);
    const hasRun = random.nextBoolean(RUN_PROBABILITIES[weekday]);
    const coffeeCount = clamp(
      Math.round(random.nextGaussian(MEAN_COFFEE_COUNTS[weekday], 1.1)),
      0,
      5,
    );

    const coffeeEffect = -0.4 * (previousCoffeeCount - MEAN_COFFEE_COUNT);
    const sleepHours =
      daysAgo < SLEEP_STREAK_DAYS
        ? SLEEP_STREAK_MIN_HOURS + random.nextFloat()
        : random.nextGaussian(MEAN_SLEEP_HOURS + coffeeEffect, 0.55);
    const sleepSurplus = sleepHours - MEAN_SLEEP_HOURS;
    const sleepQuality = toRating(random.nextGaussian(3.6 + 0.7 * sleepSurplus, 0.7));
    const mood = toRating(random.nextGaussian((hasRun ? 4.3 : 3.35) + 0.7 * sleepSurplus, 0.5));

    days.push({ day, daysAgo, weekday, hasRun, coffeeCount, sleepHours, sleepQuality, mood });
    previousCoffeeCount = coffeeCount;
  }
  return days;
}
