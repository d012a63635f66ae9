import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import type { SelectProps } from './selectOption';
import { useStyles } from './styles/SegmentedControl.styles';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SelectProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? 'primary' : 'textOnVariant'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
