import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { MetricBadge } from '../../../components/MetricBadge';
import { Touchable } from '../../../components/Touchable';
import type { PresetItem } from '../services/presetRows';
import { useStyles } from '../styles/PresetCard.styles';

interface PresetCardProps extends PresetItem {
  onPress(presetId: string): void;
}

export function PresetCard({ preset, description, isAdded, onPress }: PresetCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = [preset.name, description, ...(isAdded ? [t('presetGallery.added')] : [])].join(
    ', ',
  );
  return (
    <Touchable aria-label={label} style={styles.touchable} onPress={() => onPress(preset.id)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <MetricBadge metric={preset} />
          {isAdded && (
            <IconLabel icon="check-circle" color="success">
              {t('presetGallery.added')}
            </IconLabel>
          )}
        </View>
        <AppText weight="semibold">{preset.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Card>
    </Touchable>
  );
}
