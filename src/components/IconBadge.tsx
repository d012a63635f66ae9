import { View } from 'react-native';
import type { IconName } from '../models/icons';
import { applyOpacity } from '../theme';
import { Icon } from './Icon';
import { styles } from './styles/IconBadge.styles';

const DEFAULT_SIZE = 40;
const ICON_SIZE_RATIO = 0.55;
const RADIUS_RATIO = 0.3;
const BACKGROUND_OPACITY = 0.15;

interface IconBadgeProps {
  icon: IconName;
  /** Hex colour. */
  tint: string;
  size?: number;
}

export function IconBadge({ icon, tint, size = DEFAULT_SIZE }: IconBadgeProps) {
  const backgroundColor = applyOpacity(tint, BACKGROUND_OPACITY);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * RADIUS_RATIO, backgroundColor },
      ]}
    >
      <Icon name={icon} tint={tint} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}
