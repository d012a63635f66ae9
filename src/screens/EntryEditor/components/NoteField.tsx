import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../models/limits';
import { countCodePoints } from '../../../utils/countCodePoints';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';

export function NoteField({ viewModel: { form, noteInputProps } }: EntryEditorProps) {
  const { t } = useTranslation();
  const { note } = form.fields;
  return (
    <TextField
      multiline
      isLabelHidden
      icon="text"
      label={t('entryEditor.note')}
      placeholder={t('entryEditor.notePlaceholder')}
      suffix={note && `${countCodePoints(note)}/${MAX_NOTE_LENGTH}`}
      error={form.errors.note}
      value={form.draft.note}
      onChangeText={text => form.updateDraft({ note: text })}
      {...noteInputProps}
    />
  );
}
