import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { ServerAction } from '../../hooks/useServerAction';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ActionOutcome } from './ActionOutcome';
import { ActionProgress } from './ActionProgress';

/** Blocks the screen while a server request runs, then shows its result. */
export function ServerActionSheet({ action }: { action: ServerAction }) {
  const { t } = useTranslation();
  const { sheet, cancelRequest } = action;
  const stage = sheet.value;

  useEffect(() => {
    if (stage && stage.type !== 'running') {
      AccessibilityInfo.announceForAccessibility(`${stage.title}. ${stage.message}`);
    }
  }, [stage]);

  return (
    <BottomSheet sheet={sheet} title={stage?.title ?? ''} isDismissible={stage?.type !== 'running'}>
      {stage?.type === 'running' && (
        <>
          <ActionProgress progress={stage.progress} />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelRequest} />
        </>
      )}
      {stage?.type === 'succeeded' && (
        <>
          <ActionOutcome type="success" message={stage.message} notes={stage.notes} />
          <Button label={t('common.done')} onPress={sheet.close} />
        </>
      )}
      {stage?.type === 'failed' && (
        <>
          <ActionOutcome type="error" message={stage.message} />
          {stage.recovery && <Button {...stage.recovery} />}
          <Button variant="secondary" label={t('common.close')} onPress={sheet.close} />
        </>
      )}
    </BottomSheet>
  );
}
