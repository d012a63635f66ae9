import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DayIndex } from '../analytics/day';

export type TabParamList = {
  Metrics: undefined;
  Journal: undefined;
  Combine: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MetricDetail: { metricId: string };
  PresetGallery: undefined;
  ArchivedMetrics: undefined;
  Export: undefined;
  Account: undefined;
  SavedWorkbooks: undefined;
  /** Edits metricId, or creates a metric that presetId or name prefills. */
  MetricEditor: { metricId?: string; presetId?: string; name?: string };
  /** Edits entryId, or creates an entry on day (default: today). */
  EntryEditor: { metricId: string; entryId?: string; day?: DayIndex };
  /** Edits chartId, or creates a chart. */
  ChartSettings: { metricId: string; chartId?: string };
  SignIn: undefined;
};
