import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useTheme } from '../../../hooks/useTheme';

const CHECKBOX_ICONS = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
} as const;

interface CheckboxRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'onPress'> {
  checked: boolean | 'mixed';
}

export function CheckboxRow({ checked, ...rowProps }: CheckboxRowProps) {
  const { size } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      trailing={
        <Icon
          name={CHECKBOX_ICONS[`${checked}`]}
          color={checked ? 'primary' : 'textSecondary'}
          size={size.iconLarge}
        />
      }
      {...rowProps}
    />
  );
}
