import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {CountBadge} from 'src/components/badges/CountBadge';
import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {borders, colors, column, radii, sizes, spacing} from 'src/theme';

import type {TabRoute} from '../types';

const LARGEST_LABEL = 1.2;

type Props = BottomTabBarProps & {tabs: TabRoute[]};

export function TabBar({tabs, state, navigation, insets}: Props) {
  function open(index: number, name: string) {
    // A list hears this and scrolls to its top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <Tab
            key={tab.name}
            {...tab}
            selected={state.index === index}
            onPress={() => open(index, tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

type TabProps = TabRoute & {selected: boolean; onPress: () => void};

function Tab({name, icon, useBadge = () => 0, selected, onPress}: TabProps) {
  const count = useBadge();
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${name}, ${count} new` : name}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}>
      <Icon
        name={selected ? icon : `${icon}-outline`}
        size="lg"
        color={selected ? 'accent' : 'textSecondary'}
      />
      <Text
        variant="captionStrong"
        color={selected ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        centered
        maxFontSizeMultiplier={LARGEST_LABEL}
        style={styles.label}>
        {name}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: borders.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.white,
  },
  tabs: {...column, flexDirection: 'row'},
  // A long label takes a little room from the others, so that five fit on the narrowest phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {minWidth: sizes.touch},
  badge: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: spacing.xs,
    padding: borders.outline,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
