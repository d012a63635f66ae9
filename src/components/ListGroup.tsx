import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';
import { useStyles } from './styles/ListGroup.styles';

/** A card that puts a divider between its rows. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
