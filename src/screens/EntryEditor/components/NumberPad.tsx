import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormatter } from '../../../hooks/useFormatter';
import { PAD_ROWS, type PadKey } from '../services/numberPad';
import { useStyles } from '../styles/NumberPad.styles';
import { useIsCompactWindow } from './useIsCompactWindow';

interface NumberPadProps {
  onKeyPress(key: PadKey): void;
}

export function NumberPad({ onKeyPress }: NumberPadProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter().locale;
  const isCompact = useIsCompactWindow();

  function renderKey(key: (typeof PAD_ROWS)[number][number]) {
    const isDigit = key !== 'separator' && key !== 'backspace';
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={isDigit ? key : t(`entryEditor.numberPad.${key}`)}
        style={({ pressed }) => [
          styles.key,
          isCompact && styles.compactKey,
          pressed && styles.pressedKey,
        ]}
        onPress={() => onKeyPress(key)}
        onLongPress={key === 'backspace' ? () => onKeyPress('clear') : undefined}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" color="text" />
        ) : (
          <AppText variant="heading" weight="medium">
            {isDigit ? key : decimalSeparator}
          </AppText>
        )}
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label={t('entryEditor.numberPad.title')} style={styles.pad}>
      {PAD_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
