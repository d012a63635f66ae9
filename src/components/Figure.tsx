import type { ValueParts } from '../i18n/valueFormatter';
import { AppText, type AppTextProps } from './AppText';

/** A large value followed by its unit or description in small secondary text. */
export function Figure({ figure, unit, ...textProps }: ValueParts & AppTextProps) {
  return (
    <AppText variant="heading" {...textProps}>
      {figure}
      {unit !== undefined && (
        <AppText variant="inlineUnit" color="textSecondary">
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
