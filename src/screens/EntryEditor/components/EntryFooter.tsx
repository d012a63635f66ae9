import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { HelperText } from '../../../components/HelperText';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import { NumberPad } from './NumberPad';

export function EntryFooter({ viewModel }: EntryEditorProps) {
  const { t } = useTranslation();
  const { timer, refusalText } = viewModel;
  if (viewModel.form.durationMode === 'timer') {
    return (
      <Button
        icon={timer.status === 'running' ? 'stop' : 'play'}
        label={t(`entryEditor.timer.action.${timer.status}`)}
        onPress={timer.toggleTimer}
      />
    );
  }
  return (
    <>
      {viewModel.isPadVisible && <NumberPad onKeyPress={viewModel.inputs.pressPadKey} />}
      {refusalText !== undefined && <HelperText type="error" text={refusalText} />}
      <Button label={t('entryEditor.save')} onPress={viewModel.saveEntry} />
    </>
  );
}
