import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { METRIC_COLOURS } from '../../../models/metric';
import { useStyles } from '../styles/ColourPicker.styles';

const COLOUR_NAMES = Object.keys(METRIC_COLOURS) as (keyof typeof METRIC_COLOURS)[];

interface ColourPickerProps {
  value: string;
  onChange(colour: string): void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('metricEditor.colour')} style={styles.grid}>
      {COLOUR_NAMES.map(name => {
        const colour = METRIC_COLOURS[name];
        const isSelected = colour === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`metricEditor.colours.${name}`)}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onChange(colour)}
          >
            <View style={[styles.ring, isSelected && { borderColor: colour }]}>
              <View style={[styles.swatch, { backgroundColor: colour }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
