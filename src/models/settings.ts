import type { RangePreset } from './dateRange';

export const THEME_SETTINGS = ['light', 'dark', 'auto'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const MAX_DAY_START_HOUR = 6;

export interface Settings {
  theme: ThemeSetting;
  /** 0 (Sunday) to 6. */
  weekStart: number;
  /** An entry before this local hour belongs to the previous day. */
  dayStartHour: number;
  defaultRange: RangePreset;
  lastServerSaveAt?: string;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'auto',
  weekStart: 1,
  dayStartHour: 0,
  defaultRange: '30d',
};
