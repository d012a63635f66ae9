import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';

interface ServerAddressFieldProps {
  /** Empty for defaultServerUrl. */
  value: string;
  defaultServerUrl: string;
  error?: string;
  onChangeText(text: string): void;
}

/** Stays collapsed until pressed, because most users keep the default address. */
export function ServerAddressField({ defaultServerUrl, ...fieldProps }: ServerAddressFieldProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && !fieldProps.error) {
    return (
      <ListGroup>
        <ListRow
          icon="server-outline"
          title={t('signIn.serverUrl')}
          subtitle={fieldProps.value || defaultServerUrl}
          trailing={<Icon name="pencil-outline" />}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
    );
  }
  return (
    <Card>
      <TextField
        {...fieldProps}
        autoFocus
        label={t('signIn.serverUrl')}
        placeholder={defaultServerUrl}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onFocus={() => setIsEditing(true)}
      />
    </Card>
  );
}
