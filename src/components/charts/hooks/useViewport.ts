import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Viewport } from '../../../analytics/charts/layout/viewport';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { textVariants } from '../../../theme';
import { createAxisFormatter } from '../text/axisFormatter';

export const DEFAULT_PLOT_HEIGHT = 172;

/**
 * Measures the view that receives onLayout. Until then, the width is that of a full-width card's
 * content plus margin on both sides, so a plot is normally laid out once.
 */
export function useViewport(height = DEFAULT_PLOT_HEIGHT, margin = 0) {
  const { spacing, borderWidth } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale('controlSmall');
  const formatter = useFormatter();
  const [measurement, setMeasurement] = useState<{ width: number; windowWidth: number }>();

  const cardInset = 2 * spacing.lg + borderWidth;
  const estimatedWidth = Math.floor(windowWidth - 2 * (cardInset - margin));
  const width = measurement?.windowWidth === windowWidth ? measurement.width : estimatedWidth;
  const fontSize = textVariants.caption.fontSize * fontScale;
  const viewport = useMemo<Viewport>(
    () => ({ width, height, fontSize, formatter: createAxisFormatter(formatter) }),
    [width, height, fontSize, formatter],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const measuredWidth = Math.floor(layout.width);
    // A screen that is covered by another can report a width of 0.
    if (measuredWidth > 0 && measuredWidth !== width) {
      setMeasurement({ width: measuredWidth, windowWidth });
    }
  }

  return { viewport, onLayout };
}
