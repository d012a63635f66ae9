import times from 'lodash/times';
import { DAYS_PER_WEEK, HOURS_PER_DAY } from '../../../utils/time';
import { listWeekdays } from '../../day';
import type { Extent, ValueAxis, XAxis } from '../plotModel';
import { computeDateTicks, getAxisRange } from './dateTicks';
import { listInnerTicks, listTickSteps, normalizeExtent } from './valueTicks';
import { estimateTextWidth, type Scale, type Viewport } from './viewport';
import { findFittingTicks, fitTicks, LABEL_GAPS, MAX_X_TICK_COUNT, type XTick } from './xTicks';

const CATEGORY_STRIDES = [1, 2, 3];
const HOUR_STRIDES = [6, 12];
/** A label at hour 0 would extend past the plot's left edge. */
const FIRST_LABELLED_HOUR = 3;

export function getXDomain(axis: XAxis): Extent {
  switch (axis.type) {
    case 'time': {
      const { firstDay, lastDay } = getAxisRange(axis);
      return { min: firstDay, max: lastDay + 1 };
    }
    case 'value':
      return normalizeExtent(axis, axis.quantity);
    case 'category':
      return { min: 0, max: axis.labels.length };
    case 'discreteValue':
      return { min: 0, max: axis.values.length };
    case 'hourOfDay':
      return { min: 0, max: HOURS_PER_DAY };
    case 'weekday':
      return { min: 0, max: DAYS_PER_WEEK };
  }
}

function truncateLabel(text: string, maxWidth: number, fontSize: number): string {
  const characters = Array.from(text);
  let label = text;
  while (characters.length > 0 && estimateTextWidth(label, fontSize) > maxWidth) {
    characters.pop();
    label = `${characters.join('').trimEnd()}…`;
  }
  return label;
}

function computeValueAxisTicks(axis: ValueAxis, scaleX: Scale, viewport: Viewport): XTick[] {
  const domain = getXDomain(axis);
  const steps = listTickSteps(domain, axis.quantity).filter(
    step => (domain.max - domain.min) / step < MAX_X_TICK_COUNT,
  );
  return findFittingTicks(steps, step => {
    const values = listInnerTicks(domain, step);
    const labels = viewport.formatter.formatValueLabels(values, axis.quantity);
    const ticks = values.map((value, index) => ({ x: scaleX(value), text: labels[index] }));
    return fitTicks(ticks, viewport);
  });
}

export function computeXTicks(axis: XAxis, scaleX: Scale, viewport: Viewport): XTick[] {
  const { formatter, fontSize } = viewport;

  function computeCategoryTicks(
    labels: string[],
    strides = CATEGORY_STRIDES,
    firstIndex = 0,
  ): XTick[] {
    const ticks = labels.map((text, index) => ({ x: scaleX(index + 0.5), text }));
    return findFittingTicks(strides, stride => {
      const strideTicks = ticks.filter((_, index) => index % stride === firstIndex);
      return fitTicks(strideTicks, viewport, LABEL_GAPS.dense);
    });
  }

  switch (axis.type) {
    case 'time':
      return computeDateTicks(axis, scaleX, viewport);
    case 'value':
      return computeValueAxisTicks(axis, scaleX, viewport);
    case 'category': {
      const maxWidth = scaleX(1) - scaleX(0) - LABEL_GAPS.regular;
      return computeCategoryTicks(axis.labels.map(text => truncateLabel(text, maxWidth, fontSize)));
    }
    case 'discreteValue':
      return computeCategoryTicks(formatter.formatValueLabels(axis.values, axis.quantity));
    case 'hourOfDay':
      return computeCategoryTicks(
        times(HOURS_PER_DAY, formatter.formatHour),
        HOUR_STRIDES,
        FIRST_LABELLED_HOUR,
      );
    case 'weekday':
      return computeCategoryTicks(
        listWeekdays(axis.weekStart).map(weekday => formatter.formatWeekday(weekday, 'short')),
      );
  }
}
