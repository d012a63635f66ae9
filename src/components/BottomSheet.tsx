import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedFieldContext } from '../hooks/useFocusedField';
import type { SheetState } from '../hooks/useSheet';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { useStyles } from './styles/BottomSheet.styles';

const BACKDROP_OPACITY = 0.55;

interface BottomSheetProps {
  sheet: SheetState;
  title: string;
  /** Default: true. When false, the backdrop and Android back do not close the sheet. */
  isDismissible?: boolean;
  /** Default: true. Pass false when children is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  sheet,
  title,
  isDismissible = true,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { animationDurationMs } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function dismissSheet() {
    if (isDismissible) {
      sheet.close();
    }
  }

  return (
    <Modal
      statusBarTranslucent
      useNativeDriver
      isVisible={sheet.isOpen}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={animationDurationMs}
      animationOutTiming={animationDurationMs}
      backdropTransitionInTiming={animationDurationMs}
      backdropTransitionOutTiming={animationDurationMs}
      backdropOpacity={BACKDROP_OPACITY}
      customBackdrop={
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          disabled={!isDismissible}
          onPress={dismissSheet}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={dismissSheet}
      onModalHide={sheet.runPendingAction}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View onAccessibilityEscape={dismissSheet} style={styles.sheet}>
          <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {isScrollable ? (
            <KeyboardAwareScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            // A field in the sheet must not scroll the screen that renders the sheet.
            <FocusedFieldContext value={undefined}>{children}</FocusedFieldContext>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          <View style={{ height: insets.bottom }} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
