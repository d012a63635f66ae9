import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import type { SelectProps } from './selectOption';
import { useStyles } from './styles/ChipSelector.styles';

/** A scrolling row of chips. It extends over its parent's horizontal padding of spacing.lg. */
export function ChipSelector<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          aria-label={option.accessibilityLabel ?? option.label}
          isSelected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
