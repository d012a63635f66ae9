import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { SelectProps } from '../../../components/selectOption';
import { useSheet } from '../../../hooks/useSheet';

export function SelectRow<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: SelectProps<Value> & { hint: string }) {
  const sheet = useSheet();

  function selectValue(selectedValue: Value) {
    sheet.close();
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        hasChevron
        title={label}
        value={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <BottomSheet sheet={sheet} title={label}>
        <AppText color="textSecondary">{hint}</AppText>
        <ListGroup>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value && <Icon name="check" color="primary" />}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
