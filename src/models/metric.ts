export const METRIC_KINDS = ['number', 'duration', 'boolean', 'rating', 'event'] as const;
export type MetricKind = (typeof METRIC_KINDS)[number];

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export const GOAL_DIRECTIONS = ['atLeast', 'atMost'] as const;
export type GoalDirection = (typeof GOAL_DIRECTIONS)[number];

export const AGGREGATES = ['sum', 'avg'] as const;
export type Aggregate = (typeof AGGREGATES)[number];

export const CATEGORIES = ['Mood', 'Health', 'Work', 'Gardening', 'Activities', 'Finance'] as const;
export type Category = (typeof CATEGORIES)[number];

export const METRIC_COLOURS = {
  indigo: '#6366f1',
  green: '#10b981',
  amber: '#f59e0b',
  red: '#f43f5e',
  blue: '#0ea5e9',
  violet: '#8b5cf6',
  teal: '#14b8a6',
  orange: '#f97316',
  pink: '#ec4899',
  lime: '#65a30d',
} as const;

export type DayAttribution = 'start' | 'end';

export interface Reminder {
  /** Local time as HH:mm. */
  time: string;
  /** 0 (Sunday) to 6. Absent together with intervalDays: every day. */
  weekdays?: number[];
  /** Days after the last entry. */
  intervalDays?: number;
}

export interface Metric {
  id: string;
  name: string;
  /** A Category or the user's own text. */
  category: string;
  kind: MetricKind;
  unit?: string;
  aggregate?: Aggregate;
  /** The day on which an entry with an endTimestamp counts. Default: 'end'. */
  dayAttribution?: DayAttribution;
  value2Kind?: MetricKind;
  value2Unit?: string;
  value2Name?: string;
  colour: string;
  /** Material Design icon name. */
  icon?: string;
  goalValue?: number;
  goalDirection?: GoalDirection;
  goalPeriod?: Period;
  reminders?: Reminder[];
  order?: number;
  archived: boolean;
  presetId?: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

export interface Goal {
  value: number;
  direction: GoalDirection;
  period: Period;
}

export type GoalFields = Pick<Metric, 'goalValue' | 'goalDirection' | 'goalPeriod'>;

export function getGoal({ goalValue, goalDirection, goalPeriod }: GoalFields): Goal | undefined {
  if (goalValue === undefined) {
    return undefined;
  }
  return { value: goalValue, direction: goalDirection ?? 'atLeast', period: goalPeriod ?? 'day' };
}

/** Returns the sort key of the home screen. */
export function getMetricOrder({ order, createdAt }: Metric): number {
  return order ?? Date.parse(createdAt);
}

export function isCategory(text: string): text is Category {
  return CATEGORIES.some(category => category === text);
}
