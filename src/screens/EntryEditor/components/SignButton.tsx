import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import type { ValueKey } from '../services/entryDraft';
import { useStyles } from '../styles/SignButton.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

export function SignButton({ viewModel, valueKey }: EntryEditorProps & { valueKey: ValueKey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isValue1 = valueKey === 'value1';
  const name = formatValue2Name(viewModel.metric);
  return (
    <IconButton
      icon="plus-minus-variant"
      color="textSecondary"
      label={isValue1 ? t('entryEditor.invertSign') : t('entryEditor.invertValue2Sign', { name })}
      style={isValue1 && styles.outlined}
      onPress={() => viewModel.inputs.toggleValueSign(valueKey)}
    />
  );
}
