import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { IconName } from '../models/icons';
import type { TabParamList } from './routes';
import { useStyles } from './styles/TabBar.styles';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Metrics: 'view-agenda-outline',
  Journal: 'notebook-outline',
  Combine: 'chart-multiple',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  function selectTab(key: string, name: TabName) {
    // useScrollToTop listens for tabPress.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`app.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <AppText
              variant="controlSmall"
              color={color}
              weight={isSelected ? 'semibold' : 'medium'}
            >
              {t(`app.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
