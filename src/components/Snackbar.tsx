import { useIsFocused } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  SnackbarActionsContext,
  type SnackbarActions,
  type SnackbarMessage,
} from '../hooks/useSnackbar';
import { useStyles } from './styles/Snackbar.styles';

const DURATION_MS = 6000;

interface ActiveMessage extends SnackbarMessage {
  id: string;
  /** Keeps a newer message, which onUndo may have shown. */
  onDismiss(): void;
}

const ActiveMessageContext = createContext<ActiveMessage | undefined>(undefined);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [activeMessage, setActiveMessage] = useState<ActiveMessage>();
  const actions = useMemo<SnackbarActions>(
    () => ({
      showSnackbar(message) {
        const id = uniqueId();
        const onDismiss = () =>
          setActiveMessage(active => (active?.id === id ? undefined : active));
        setActiveMessage({ ...message, id, onDismiss });
        AccessibilityInfo.announceForAccessibility(message.text);
      },
      dismissSnackbar: () => setActiveMessage(undefined),
    }),
    [],
  );
  return (
    <SnackbarActionsContext value={actions}>
      <ActiveMessageContext value={activeMessage}>{children}</ActiveMessageContext>
    </SnackbarActionsContext>
  );
}

/** Each Screen has an outlet, so the message appears above that screen's footer or tab bar. */
export function SnackbarOutlet() {
  const styles = useStyles();
  const { t } = useTranslation();
  const message = useContext(ActiveMessageContext);
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }
  return (
    <Snackbar
      visible
      key={message.id}
      duration={DURATION_MS}
      elevation={0}
      onDismiss={message.onDismiss}
      action={
        message.onUndo && {
          label: t('common.undo'),
          onPress: message.onUndo,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}
