import { useDeferredValue, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SnackbarOutlet } from './Snackbar';
import { StorageErrorBanner } from './StorageErrorBanner';
import { useStyles } from './styles/Screen.styles';

interface ScreenProps extends ScreenHeaderProps {
  /** Default: true. Pass false when children is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  /** Stays below the header while children scroll. */
  pinnedContent?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  scrollViewRef,
  pinnedContent,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar applies the bottom inset itself.
  const bottomInset = headerProps.type === 'tab' ? 0 : insets.bottom;
  // An iOS modal starts below the top of the window, which KeyboardAvoidingView does not measure.
  const modalOffset = useWindowDimensions().height - useSafeAreaFrame().height;
  // The body mounts in a deferred, interruptible render, so navigation does not wait for it.
  const body = useDeferredValue(true, false) && children;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={modalOffset - bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <StorageErrorBanner />
      {pinnedContent && <View style={styles.pinnedContent}>{pinnedContent}</View>}
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
            {body}
          </KeyboardAwareScrollView>
        ) : (
          body
        )}
        <SnackbarOutlet />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[{ height: bottomInset }, Boolean(footer) && styles.footerInset]} />
    </KeyboardAvoidingView>
  );
}
