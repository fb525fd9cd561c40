import { DAYS_TO_PAY } from '@chicory/domain/invoices';
import { useState } from 'react';
import { Chips, EmptyState, List, Screen } from '../../components/common';
import { useListInvoicesInfiniteQuery } from '../../store/invoicesApi';
import ClientPickerSheet from '../clients/ClientPickerSheet';
import InvoiceCard from './InvoiceCard';

const FILTERS = [
  {
    value: 'all',
    label: 'All',
    emptyTitle: 'No invoices yet',
    emptyMessage: 'Create one here, or from any visit.',
  },
  {
    value: 'unpaid',
    label: 'Unpaid',
    emptyTitle: 'Nothing is owed',
    emptyMessage: 'Issued invoices appear here until they are paid.',
  },
  {
    value: 'overdue',
    label: `Over ${DAYS_TO_PAY} days`,
    emptyTitle: 'No old balances',
    emptyMessage: `Invoices appear here once they are unpaid for more than ${DAYS_TO_PAY} days.`,
  },
  {
    value: 'draft',
    label: 'Drafts',
    emptyTitle: 'No drafts',
    emptyMessage: 'An invoice is a draft until it is sent or takes a payment.',
  },
  {
    value: 'paid',
    label: 'Paid',
    emptyTitle: 'No paid invoices',
    emptyMessage: 'Invoices appear here once they are paid in full.',
  },
  {
    value: 'void',
    label: 'Void',
    emptyTitle: 'No void invoices',
    emptyMessage: 'A void invoice keeps its number and appears here.',
  },
];

const renderInvoice = ({ item }) => <InvoiceCard invoice={item} />;

export default function InvoicesScreen({ navigation, route }) {
  const filter = route.params?.filter ?? 'all';
  const query = useListInvoicesInfiniteQuery({ status: filter });
  const [isPicking, setPicking] = useState(false);
  const { emptyTitle, emptyMessage } = FILTERS.find(
    ({ value }) => value === filter,
  );

  const creation = {
    label: 'New invoice',
    icon: 'plus',
    needsNetwork: true,
    onPress: () => setPicking(true),
  };

  return (
    <Screen
      title="Invoices"
      scroll={false}
      action={creation}
      toolbar={
        <Chips
          bleed
          role="tab"
          label="Invoice status"
          options={FILTERS}
          value={filter}
          onChange={chosen => navigation.setParams({ filter: chosen })}
        />
      }
    >
      <List
        key={filter}
        query={{ ...query, data: query.currentData }}
        renderItem={renderInvoice}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={emptyTitle}
            message={emptyMessage}
            action={creation}
          />
        }
      />
      <ClientPickerSheet
        visible={isPicking}
        onPick={client =>
          navigation.navigate('InvoiceForm', { clientId: client.id })
        }
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
