import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  QueryView,
  Screen,
  Section,
  SettingsRow,
} from '../../../components/common';

function inUseAndRetired(entries) {
  return [
    { title: 'In use', entries: entries.filter(entry => entry.active) },
    {
      title: 'Retired',
      entries: entries.filter(entry => !entry.active),
      tone: 'grey',
    },
  ];
}

/** One kind of catalog entry, in groups. Each row opens `formRoute`, as does Add. */
export default function CatalogList({
  title,
  noun,
  query,
  formRoute,
  empty,
  rowOf,
  groupsOf = inUseAndRetired,
}) {
  const navigation = useNavigation();
  const open = id => navigation.navigate(formRoute, { id });
  const add = {
    label: `Add ${noun}`,
    icon: 'plus',
    needsNetwork: true,
    onPress: () => open(),
  };

  const renderGroup = group =>
    group.entries.length > 0 && (
      <Section key={group.title} title={group.title}>
        {group.entries.map(entry => (
          <SettingsRow
            key={entry.id}
            tone={group.tone}
            onPress={() => open(entry.id)}
            {...rowOf(entry)}
          />
        ))}
      </Section>
    );

  return (
    <Screen
      title={title}
      action={query.data?.length > 0 && add}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {entries =>
          entries.length > 0 ? (
            groupsOf(entries).map(renderGroup)
          ) : (
            <EmptyState {...empty} action={add} />
          )
        }
      </QueryView>
    </Screen>
  );
}
