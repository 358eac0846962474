import {type PropsWithChildren, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Banner} from 'src/components/feedback/Banner';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {selectUser} from 'src/redux/authSlice';
import {useAppSelector} from 'src/redux/hooks';
import {selectShift} from 'src/redux/location/locationSlice';
import {SharingBanner} from 'src/screens/tracking/components/SharingBanner';
import {borders, colors, column} from 'src/theme';

/** Moves the screens down rather than covering them, so everything stays usable. */
export function WithNotices({children}: PropsWithChildren) {
  const isSignedIn = useAppSelector(selectUser) !== null;
  const isOffline = useIsOffline() && isSignedIn;
  const isSharer = useAppSelector(state => selectShift(state) !== null);
  const isShown = isOffline || isSharer;
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(
    () => (isShown ? {...insets, top: 0} : insets),
    [insets, isShown],
  );
  return (
    <View style={styles.fill}>
      {isShown && (
        <View style={[styles.notice, {paddingTop: insets.top}]}>
          {isSharer && <SharingBanner />}
          {isOffline && (
            <Banner
              message="Offline. Messages will go when you reconnect."
              style={[column, isSharer && styles.second]}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  notice: {backgroundColor: colors.notice},
  second: {borderTopWidth: borders.thin, borderTopColor: colors.divider},
});
