import round from 'lodash/round';
import times from 'lodash/times';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../src/utils/time';
import { generateNote, NOTES } from './notes';
import type { SeededRandom } from './random';
import type { EntryValues } from './records';
import { DEMO_DAY_COUNT, type SimulatedDay } from './simulateDays';

export interface DemoEntry extends EntryValues {
  /** Fractional local hour; for a duration, its end. */
  hour: number;
}

export type EntryGenerator = (day: SimulatedDay, random: SeededRandom) => DemoEntry[];

const SUNDAY = 0;
const SATURDAY = 6;
const WATER_STREAK_DAYS = 12;
const MOOD_STREAK_DAYS = 41;
const MEDITATION_STREAK_DAYS = 5;
const COFFEE_HOURS = [7.3, 9.8, 13, 15.2, 17];

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function generateWater({ daysAgo }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  const isInStreak = daysAgo <= WATER_STREAK_DAYS;
  const volumes = isInStreak ? [350, 350, 400, 500] : [150, 250, 300, 350, 350, 500, 750];
  const entryCount = isInStreak ? 6 : random.nextInteger(4, 7);
  return times(entryCount, index => ({
    hour: 7 + (index * 14) / entryCount + random.nextFloat(0, index === 0 ? 0.4 : 1.8),
    value1: random.nextElement(volumes),
    note: generateNote(random, 0.05, NOTES.water),
  }));
}

export function generateMood({ daysAgo, mood }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (daysAgo >= MOOD_STREAK_DAYS && random.nextBoolean(0.1)) {
    return [];
  }
  const hour = daysAgo === 0 ? 7.5 : random.nextFloat(12, 22);
  const note = generateNote(random, 0.3, mood >= 4 ? NOTES.highMood : NOTES.lowMood);
  return [{ hour, value1: mood, note }];
}

export function generateSleep(
  { sleepHours, sleepQuality }: SimulatedDay,
  random: SeededRandom,
): DemoEntry[] {
  return [
    {
      hour: random.nextElement([6.25, 6.5, 6.75, 7]),
      value1: roundToStep(sleepHours * SECONDS_PER_HOUR, 5 * SECONDS_PER_MINUTE),
      value2: sleepQuality,
      note: generateNote(random, 0.12, sleepHours >= 7 ? NOTES.longSleep : NOTES.shortSleep),
    },
  ];
}

export function generateMeditation({ daysAgo }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (daysAgo < MEDITATION_STREAK_DAYS || random.nextBoolean(0.7)) {
    const note = generateNote(random, 0.1, NOTES.meditation);
    return [{ hour: random.nextFloat(7.05, 7.3), value1: 1, note }];
  }
  return random.nextBoolean(0.5) ? [{ hour: random.nextFloat(21, 22), value1: 0 }] : [];
}

export function generateRunning(
  { daysAgo, hasRun, weekday }: SimulatedDay,
  random: SeededRandom,
): DemoEntry[] {
  if (!hasRun) {
    return [];
  }
  const kilometres = round(
    weekday === SUNDAY ? random.nextFloat(8, 14) : random.nextFloat(4, 7.5),
    1,
  );
  const secondsPerKilometre = random.nextGaussian(335 + (40 * daysAgo) / DEMO_DAY_COUNT, 14);
  return [
    {
      hour: random.nextElement([7.5, 8, 12, 18]) + random.nextFloat(),
      value1: kilometres,
      value2: roundToStep(kilometres * secondsPerKilometre, SECONDS_PER_MINUTE),
      note: generateNote(random, 0.4, NOTES.running),
    },
  ];
}

export function generateSteps(
  { daysAgo, weekday }: SimulatedDay,
  random: SeededRandom,
): DemoEntry[] {
  if (daysAgo === 0) {
    return [{ hour: 7.6, value1: 2140 }];
  }
  if (random.nextBoolean(0.06)) {
    return [];
  }
  const stepCount = Math.round(random.nextGaussian(weekday === SATURDAY ? 11000 : 8800, 2000));
  const note = generateNote(random, 0.04, NOTES.steps);
  return [{ hour: random.nextFloat(21, 22), value1: Math.max(stepCount, 1200), note }];
}

export function generateWeight({ daysAgo }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (random.nextBoolean(0.25)) {
    return [];
  }
  const trend = 78.3 + 6 * (1 - Math.exp(-daysAgo / 90));
  const note = generateNote(random, 0.04, NOTES.weight);
  return [
    { hour: random.nextFloat(7, 7.1), value1: round(random.nextGaussian(trend, 0.2), 1), note },
  ];
}

export function generateBloodPressure(
  { daysAgo }: SimulatedDay,
  random: SeededRandom,
): DemoEntry[] {
  if (random.nextBoolean(0.5)) {
    return [];
  }
  const systolic = random.nextGaussian(123 + (8 * daysAgo) / DEMO_DAY_COUNT, 7);
  return [
    {
      hour: random.nextFloat(19, 21),
      value1: Math.round(systolic),
      value2: Math.round(random.nextGaussian(18 + systolic / 2, 3.5)),
      note: generateNote(random, 0.08, NOTES.bloodPressure),
    },
  ];
}

export function generateCoffee({ coffeeCount }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  return COFFEE_HOURS.slice(0, coffeeCount).map(hour => ({
    hour: hour + random.nextFloat(0, 1.3),
    value1: 1,
    note: generateNote(random, 0.06, NOTES.coffee),
  }));
}

export function generateGroceries({ weekday }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (weekday !== SATURDAY && random.nextBoolean(0.72)) {
    return [];
  }
  const amount = weekday === SATURDAY ? random.nextFloat(38, 72) : random.nextFloat(6, 30);
  const note = generateNote(random, 0.4, NOTES.groceries);
  return [{ hour: random.nextFloat(10, 19), value1: round(amount, 2), note }];
}

export function generateEatingOut({ weekday }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (!random.nextBoolean(weekday === SATURDAY ? 0.45 : 0.15)) {
    return [];
  }
  const hour = random.nextElement([12.5, 19.5]) + random.nextFloat();
  const note = generateNote(random, 0.7, NOTES.eatingOut);
  return [{ hour, value1: round(random.nextFloat(9, 38), 1), note }];
}

export function generateWatering({ weekday }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (!random.nextBoolean(weekday === SUNDAY ? 0.95 : 0.3)) {
    return [];
  }
  return [{ hour: random.nextFloat(17, 20), note: generateNote(random, 0.2, NOTES.plants) }];
}

export function generateReading({ daysAgo }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  if (daysAgo < 200 || random.nextBoolean(0.3)) {
    return [];
  }
  const note = generateNote(random, 0.15, NOTES.reading);
  return [{ hour: random.nextFloat(20, 22), value1: random.nextInteger(8, 55), note }];
}

export function generateCigarettes({ daysAgo }: SimulatedDay, random: SeededRandom): DemoEntry[] {
  const maxCount = Math.max(0, Math.ceil((daysAgo - 270) / 20));
  return times(random.nextInteger(0, maxCount), () => ({ hour: random.nextFloat(9, 22) }));
}
