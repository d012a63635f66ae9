import { account } from './en/account';
import { app } from './en/app';
import { chartSettings } from './en/chartSettings';
import { charts } from './en/charts';
import { combine } from './en/combine';
import { common } from './en/common';
import { entries } from './en/entries';
import { entryEditor } from './en/entryEditor';
import { exportScreen } from './en/exportScreen';
import { journal } from './en/journal';
import { metricDetail } from './en/metricDetail';
import { metricEditor } from './en/metricEditor';
import { metricList } from './en/metricList';
import { metrics } from './en/metrics';
import { presetGallery } from './en/presetGallery';
import { reminders } from './en/reminders';
import { savedWorkbooks } from './en/savedWorkbooks';
import { settings } from './en/settings';
import { signIn } from './en/signIn';

export const en = {
  account,
  app,
  chartSettings,
  charts,
  combine,
  common,
  entries,
  entryEditor,
  exportScreen,
  journal,
  metricDetail,
  metricEditor,
  metricList,
  metrics,
  presetGallery,
  reminders,
  savedWorkbooks,
  settings,
  signIn,
};
