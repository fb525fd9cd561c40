import { radii } from '../../theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';

export default function SkeletonCards({ count = 4, style }) {
  return (
    <Column accessible aria-busy aria-label="Loading" style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={46} height={46} radius={radii.round} />
            <Column gap="sm" grow>
              <Skeleton width="60%" />
              <Skeleton width="85%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
