import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import { useLargeText } from './textScale';

/** A list's card: a `picture`, which gives way to large text, and lines of words. */
export default function RowCard({ picture, label, onPress, children }) {
  const isLargeText = useLargeText();
  return (
    <Card label={label} onPress={onPress}>
      <Row>
        {!isLargeText && picture}
        <Column gap="none" grow>
          {children}
        </Column>
        {onPress && <Icon name="chevron-right" size={22} />}
      </Row>
    </Card>
  );
}
