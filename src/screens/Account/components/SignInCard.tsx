import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Typography } from '../../../components/Typography';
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
        <Typography role="heading" variant="heading" style={styles.title}>
          {t(`account.${state}.title`)}
        </Typography>
      </View>
      <Typography color="textSecondary">
        {t(`account.${state}.message`, { email: expiredEmail })}
      </Typography>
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
