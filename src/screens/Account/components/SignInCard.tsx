import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/AccountCard.styles';

interface SignInCardProps {
  /** The email of an account whose session has expired. */
  expiredEmail?: string;
  onSignIn(): void;
  onStaySignedOut(): void;
}

export function SignInCard({ expiredEmail, onSignIn, onStaySignedOut }: SignInCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = expiredEmail ? 'sessionExpired' : 'signedOut';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge
          icon={expiredEmail ? 'account-alert-outline' : 'cloud-lock-outline'}
          tint={colors.accent}
        />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(`account.${state}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {t(`account.${state}.message`, { email: expiredEmail })}
      </AppText>
      <View style={styles.buttons}>
        <Button label={t(`account.${state}.signIn`)} onPress={onSignIn} />
        {expiredEmail !== undefined && (
          <Button
            variant="text"
            label={t('account.sessionExpired.staySignedOut')}
            onPress={onStaySignedOut}
          />
        )}
      </View>
    </Card>
  );
}
