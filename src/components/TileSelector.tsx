import chunk from 'lodash/chunk';
import { View } from 'react-native';
import type { IconName } from '../models/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SelectOption, SelectProps } from './selectOption';
import { useStyles } from './styles/TileSelector.styles';
import { Touchable } from './Touchable';

export interface TileOption<Value> extends SelectOption<Value> {
  icon: IconName;
}

interface TileSelectorProps<Value> extends SelectProps<Value, TileOption<Value>> {
  /** Default: all options in one row. */
  columnCount?: number;
}

export function TileSelector<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
}: TileSelectorProps<Value>) {
  const styles = useStyles();

  function renderTile(option: TileOption<Value>) {
    const isSelected = option.value === value;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-label={option.accessibilityLabel ?? option.label}
        aria-checked={isSelected}
        style={[styles.tile, isSelected && styles.selected]}
        disabled={option.disabled}
        onPress={() => onChange(option.value)}
      >
        <Icon name={option.icon} color={color} />
        <AppText variant="controlSmall" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {option.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, columnCount).map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(renderTile)}
        </View>
      ))}
    </View>
  );
}
