import { DAYS_TO_PAY } from '@chicory/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  EmptyState,
  List,
  QueryView,
  Skeleton,
} from '../../components/common';
import {
  useGetClientBalanceQuery,
  useListInvoicesInfiniteQuery,
} from '../../store/invoicesApi';
import { radii } from '../../theme';
import itemsOf from '../../utils/itemsOf';
import BalanceCard from './BalanceCard';
import InvoiceCard from './InvoiceCard';

const renderInvoice = ({ item }) => <InvoiceCard invoice={item} hideClient />;

const renderBalance = ({ balance, unpaidInvoices, overdueInvoices }) => (
  <BalanceCard
    balance={balance}
    facts={[
      ['Unpaid invoices', unpaidInvoices],
      [`Over ${DAYS_TO_PAY} days`, overdueInvoices],
    ]}
  />
);

export default function ClientBillingTab({ client, header }) {
  const navigation = useNavigation();
  const invoices = useListInvoicesInfiniteQuery({ clientId: client.id });
  const balance = useGetClientBalanceQuery(client.id);
  const hasInvoices = itemsOf(invoices.currentData).length > 0;

  const refetch = () => Promise.all([invoices.refetch(), balance.refetch()]);

  const creation = {
    label: 'New invoice',
    icon: 'plus',
    needsNetwork: true,
    onPress: () => navigation.navigate('InvoiceForm', { clientId: client.id }),
  };

  return (
    <List
      query={{ ...invoices, data: invoices.currentData, refetch }}
      renderItem={renderInvoice}
      header={
        <>
          {header}
          {hasInvoices && (
            <>
              <QueryView
                query={{ ...balance, data: balance.currentData }}
                skeleton={<Skeleton height={170} radius={radii.hero} />}
              >
                {renderBalance}
              </QueryView>
              <Button variant="outlined" {...creation} />
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          icon="receipt-text-outline"
          title="No invoices yet"
          message="Their balance and invoices appear here."
          action={creation}
        />
      }
    />
  );
}
