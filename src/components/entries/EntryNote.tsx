import { Text } from 'react-native';
import { listSearchTerms } from '../../analytics/timeline/searchHistories';
import { matchesSearch } from '../../utils/searchText';
import { AppText } from '../AppText';
import { useStyles } from './styles/EntryNote.styles';

const MAX_LINE_COUNT = 4;

interface EntryNoteProps {
  note: string;
  /** Shows the whole note and highlights the words that match. */
  searchQuery?: string;
}

export function EntryNote({ note, searchQuery }: EntryNoteProps) {
  const styles = useStyles();

  function renderHighlightedWords(terms: string[]) {
    // The capturing group keeps the whitespace between the words.
    return note.split(/(\s+)/).map((word, index) =>
      terms.some(term => matchesSearch(word, term)) ? (
        <Text key={index} style={styles.match}>
          {word}
        </Text>
      ) : (
        word
      ),
    );
  }

  return (
    <AppText
      variant="bodySmall"
      color="textOnVariant"
      numberOfLines={searchQuery ? undefined : MAX_LINE_COUNT}
    >
      {searchQuery ? renderHighlightedWords(listSearchTerms(searchQuery)) : note}
    </AppText>
  );
}
