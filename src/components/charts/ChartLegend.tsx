import { View } from 'react-native';
import { AppText } from '../AppText';
import { LegendSymbol, type LegendSymbolProps } from './LegendSymbol';
import { useStyles } from './styles/ChartLegend.styles';

/** An item without color is a note without a symbol. */
export interface LegendItem extends Partial<LegendSymbolProps> {
  label: string;
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  const styles = useStyles();
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, symbol }, index) => (
        <View key={index} style={styles.item}>
          {color !== undefined && (
            <View>
              <LegendSymbol color={color} symbol={symbol} />
            </View>
          )}
          <AppText
            variant="controlSmall"
            weight="regular"
            color="textSecondary"
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
