import type { ChartOptions } from '../../src/models/chartConfig';
import type { Metric } from '../../src/models/metric';
import { buildGoal } from '../../src/models/presets/builders';
import * as generators from './demoEntries';

export interface DemoMetric {
  presetId: string;
  overrides?: Partial<Metric>;
  /** Appended to the charts that every new metric gets. */
  extraCharts?: Partial<ChartOptions>[];
  generateEntries: generators.EntryGenerator;
}

export const DEMO_METRICS: DemoMetric[] = [
  {
    presetId: 'water',
    overrides: { reminders: [{ time: '11:00' }, { time: '16:00' }] },
    extraCharts: [
      { type: 'hours', grouping: 'hourOfDay' },
      { type: 'line', accumulate: true, visible: false },
    ],
    generateEntries: generators.generateWater,
  },
  {
    presetId: 'mood',
    overrides: { reminders: [{ time: '20:30' }] },
    extraCharts: [
      { type: 'pie', grouping: 'none', range: '90d' },
      { type: 'days', grouping: 'weekday', range: '1y' },
    ],
    generateEntries: generators.generateMood,
  },
  {
    presetId: 'sleep',
    extraCharts: [{ type: 'histogram', range: '90d' }],
    generateEntries: generators.generateSleep,
  },
  { presetId: 'meditated', generateEntries: generators.generateMeditation },
  {
    presetId: 'running',
    overrides: { reminders: [{ time: '07:15', weekdays: [0, 2, 4] }] },
    extraCharts: [
      { type: 'days', grouping: 'weekday', range: '90d', negative: true },
      { type: 'line', grouping: 'week', range: '1y', accumulate: true },
    ],
    generateEntries: generators.generateRunning,
  },
  {
    presetId: 'steps',
    extraCharts: [{ type: 'days', grouping: 'weekday', aggregate: 'avg', negative: true }],
    generateEntries: generators.generateSteps,
  },
  {
    presetId: 'weight',
    overrides: buildGoal('atMost', 80, 'week'),
    extraCharts: [
      { type: 'line', range: '90d', movingAverage: true },
      { type: 'bar', grouping: 'month', range: '1y', difference: true },
    ],
    generateEntries: generators.generateWeight,
  },
  {
    presetId: 'blood-pressure',
    extraCharts: [{ type: 'paramValue', grouping: 'none', range: '90d' }],
    generateEntries: generators.generateBloodPressure,
  },
  {
    presetId: 'coffee',
    extraCharts: [
      { type: 'dayFrequency', grouping: 'weekday', range: '90d' },
      { type: 'hourFrequency', grouping: 'hourOfDay', range: '90d' },
    ],
    generateEntries: generators.generateCoffee,
  },
  {
    presetId: 'groceries',
    extraCharts: [{ type: 'pie', grouping: 'weekday', range: '1y' }],
    generateEntries: generators.generateGroceries,
  },
  { presetId: 'eating-out', generateEntries: generators.generateEatingOut },
  {
    presetId: 'watered-plants',
    overrides: {
      ...buildGoal('atLeast', 8, 'month'),
      reminders: [{ time: '18:00', intervalDays: 3 }],
    },
    generateEntries: generators.generateWatering,
  },
  {
    presetId: 'reading',
    overrides: { archived: true },
    generateEntries: generators.generateReading,
  },
  {
    presetId: 'cigarettes',
    overrides: { archived: true },
    generateEntries: generators.generateCigarettes,
  },
];
