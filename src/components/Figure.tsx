import type { ValueParts } from '../i18n/valueFormatter';
import { Typography, type TypographyProps } from './Typography';

/** A large value followed by its unit or description in small secondary text. */
export function Figure({ figure, unit, ...textProps }: ValueParts & TypographyProps) {
  return (
    <Typography variant="heading" {...textProps}>
      {figure}
      {unit !== undefined && (
        <Typography variant="inlineUnit" color="textSecondary">
          {` ${unit}`}
        </Typography>
      )}
    </Typography>
  );
}
