import type { CombineOperation } from '../../../models/chartConfig';
import type { IconName } from '../../../models/icons';

export const OPERATION_ICONS: Record<CombineOperation, IconName> = {
  overlay: 'chart-multiline',
  sum: 'sigma',
  difference: 'delta',
  paramValue: 'chart-scatter-plot',
};
