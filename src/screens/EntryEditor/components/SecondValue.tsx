import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFocusedField } from '../../../hooks/useFocusedField';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { textVariants } from '../../../theme';
import { useStyles } from '../styles/SecondValue.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import { SignButton } from './SignButton';
import { ValueInputGroup } from './ValueInputGroup';
import { ValueTiles } from './ValueTiles';

function SecondValueControl({ viewModel }: EntryEditorProps) {
  const styles = useStyles();
  const { metric, form, inputs } = viewModel;
  const { value2Kind } = metric;
  const { value2 } = form.fields;
  const name = formatValue2Name(metric);
  // Value 2 is optional, so a second press on the selected value clears it.
  const toggleValue = (value: number) =>
    inputs.selectValue('value2', value === value2 ? undefined : value);

  if (value2Kind === 'event') {
    return (
      <ListGroup>
        <SwitchRow title={name} isOn={value2 === 1} onChange={() => toggleValue(1)} />
      </ListGroup>
    );
  }
  if (value2Kind === 'rating' || value2Kind === 'boolean') {
    return (
      <Section title={name}>
        <ValueTiles kind={value2Kind} label={name} value={value2} onChange={toggleValue} />
      </Section>
    );
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[
        styles.field,
        inputs.activeInput?.valueKey === 'value2' && styles.active,
        form.errors.value2 !== undefined && styles.invalid,
      ]}
      onPress={inputs.focusValue2}
    >
      <AppText aria-hidden weight="medium" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.controls}>
        <ValueInputGroup
          viewModel={viewModel}
          valueKey="value2"
          maxFontSize={textVariants.title.fontSize}
          style={styles.inputs}
        />
        {value2Kind === 'number' && <SignButton viewModel={viewModel} valueKey="value2" />}
      </View>
    </Pressable>
  );
}

export function SecondValue({ viewModel }: EntryEditorProps) {
  const styles = useStyles();
  const { form, inputs, isPadVisible } = viewModel;
  const fieldRef = useFocusedField(isPadVisible && inputs.activeInput?.valueKey === 'value2');
  const error = form.errors.value2;
  return (
    <View ref={fieldRef} style={styles.container}>
      <SecondValueControl viewModel={viewModel} />
      {error !== undefined && <HelperText type="error" text={error} />}
    </View>
  );
}
