import Column from './Column';
import Row from './Row';
import { useLargeText } from './textScale';

/** A row that becomes a column when text is large. */
export default function StackingRow({ spread, ...props }) {
  return useLargeText() ? (
    <Column {...props} />
  ) : (
    <Row spread={spread} {...props} />
  );
}
