import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFile } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useServerAction } from '../../../hooks/useServerAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectServerAccess } from '../../../store/selectors/syncSelectors';
import { callServer } from '../../../store/thunks/sessionThunks';

export function useServerCopy() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useDeviceServices();
  const action = useServerAction();
  const access = useAppSelector(selectServerAccess);
  const [isRequested, setRequested] = useState(false);

  function uploadFile(file: ExportFile): void {
    action.runRequest({
      runningTitle: t('exportScreen.serverCopy.running'),
      failureTitle: t('exportScreen.serverCopy.failed'),
      async send(options) {
        const formData = await files.createFormData('file', file);
        await dispatch(callServer(client => client.uploadWorkbook(formData), options));
        return {
          title: t('exportScreen.serverCopy.succeeded'),
          message: t('exportScreen.serverCopy.location', { name: file.name }),
        };
      },
    });
  }

  return {
    access,
    action,
    isEnabled: isRequested && access === 'available',
    setRequested,
    uploadFile,
  };
}
