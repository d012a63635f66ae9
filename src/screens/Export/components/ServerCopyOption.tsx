import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';

interface ServerCopyOptionProps {
  isOn: boolean;
  isOffline: boolean;
  onChange(isOn: boolean): void;
}

export function ServerCopyOption({ isOn, isOffline, onChange }: ServerCopyOptionProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SwitchRow
        icon="cloud-upload-outline"
        title={t('exportScreen.serverCopy.title')}
        subtitle={t(
          isOffline ? 'exportScreen.serverCopy.offline' : 'exportScreen.serverCopy.subtitle',
        )}
        disabled={isOffline}
        isOn={isOn}
        onChange={onChange}
      />
    </ListGroup>
  );
}
