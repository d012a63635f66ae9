import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { MetricBadge } from '../../../components/MetricBadge';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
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
        <Typography weight="semibold">{preset.name}</Typography>
        <Typography variant="caption" color="textSecondary">
          {description}
        </Typography>
      </Card>
    </Touchable>
  );
}
