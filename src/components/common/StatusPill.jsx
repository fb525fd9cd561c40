import { labelOfStatus, toneOfStatus } from '../../theme';
import Pill from './Pill';

export default function StatusPill({ status, style }) {
  return (
    <Pill
      label={labelOfStatus(status)}
      tone={toneOfStatus(status)}
      style={style}
    />
  );
}
