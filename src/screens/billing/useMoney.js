import { formatMoney } from '@chicory/domain/money';
import useSession from '../../hooks/useSession';

/** Formats an amount in the practice's currency. */
export default function useMoney() {
  const { currency } = useSession().practice;
  return amount => formatMoney(amount, currency);
}
