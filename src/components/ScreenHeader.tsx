import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useStyles } from './styles/ScreenHeader.styles';

export interface ScreenHeaderProps {
  /** tab: large title. stack: back button. modal: close button. */
  type: 'tab' | 'stack' | 'modal';
  title: string;
  /** Small text above the title. */
  overline?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ type, title, overline, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = type === 'tab';
  const goBack = () => navigation.goBack();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {type === 'stack' && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      )}
      {type === 'modal' && <IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      <View style={[styles.titles, !actions && styles.titlesWithoutActions]}>
        {overline !== undefined && (
          <AppText variant="control" weight="regular" color="textSecondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant={isTab ? 'title' : 'subheading'} numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}
