import range from 'lodash/range';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { MAX_RATING, MIN_RATING } from '../../../models/limits';
import { useStyles } from '../styles/ValueTiles.styles';

const VALUES_BY_KIND = { rating: range(MIN_RATING, MAX_RATING + 1), boolean: [1, 0] };

interface ValueTilesProps {
  kind: keyof typeof VALUES_BY_KIND;
  /** Accessibility label of the group. */
  label: string;
  value: number | undefined;
  onChange(value: number): void;
}

export function ValueTiles({ kind, label, value, onChange }: ValueTilesProps) {
  const styles = useStyles();
  const { formatValueParts } = useFormatter();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {VALUES_BY_KIND[kind].map(tileValue => {
        const isSelected = tileValue === value;
        return (
          <Touchable
            key={tileValue}
            role="radio"
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            onPress={() => onChange(tileValue)}
          >
            <AppText variant="heading" weight="semibold" color={isSelected ? 'primary' : 'text'}>
              {formatValueParts(tileValue, { kind }).figure}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
