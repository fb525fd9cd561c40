import { StyleSheet, View } from 'react-native';
import {
  CountBadge,
  Icon,
  Text,
  Touchable,
  useLargeText,
} from '../components/common';
import { useGetHomeQuery } from '../store/homeApi';
import { colors, fonts } from '../theme';

const ICONS = {
  Home: 'home-variant',
  Calendar: 'calendar-month',
  Clients: 'account-group',
  Messages: 'message-text',
  Settings: 'cog',
};

function Tab({ name, selected, unread, onPress }) {
  const color = selected ? colors.brand : colors.muted;
  // Five large labels do not fit on a line, so then only the open tab has one.
  const isCrowded = useLargeText();
  return (
    <Touchable
      role="tab"
      label={unread > 0 ? `${name}, ${unread} unread` : name}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={[styles.tab, isCrowded && selected && styles.widened]}
    >
      <Icon
        name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      {(selected || !isCrowded) && (
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          style={selected && styles.selectedLabel}
        >
          {name}
        </Text>
      )}
      <CountBadge count={unread} style={styles.badge} />
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const { unread } = useGetHomeQuery(undefined, {
    selectFromResult: ({ data }) => ({ unread: data?.unreadMessages ?? 0 }),
  });

  function open(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          selected={index === state.index}
          unread={route.name === 'Messages' ? unread : 0}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tab: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  widened: { flex: 2 },
  selectedLabel: { fontFamily: fonts.extraBold },
  badge: {
    position: 'absolute',
    top: 5,
    left: '54%',
    backgroundColor: colors.danger,
  },
});
