import AsyncStorage from '@react-native-async-storage/async-storage';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {useMe} from 'src/hooks/account/useMe';
import {useAlertPermission} from 'src/hooks/alerts/useAlertPermission';
import {alertsKey} from 'src/redux/alerts/ledger';
import {colors, radii, spacing} from 'src/theme';

/** Gives the reason before the system asks. Once answered, the question stays only in Profile. */
export function AlertsOffer() {
  const key = alertsKey(useMe().id, 'offerAnswered');
  const {permission, ask} = useAlertPermission();
  const [isAnswered, setIsAnswered] = useState(true);

  useFocusEffect(
    useCallback(() => {
      void AsyncStorage.getItem(key).then(value => setIsAnswered(!!value));
    }, [key]),
  );

  function answer() {
    setIsAnswered(true);
    void AsyncStorage.setItem(key, 'yes');
  }

  if (isAnswered || permission !== 'unasked') return null;
  return (
    <View style={styles.card}>
      <Text variant="explanation" style={styles.reason}>
        Get an alert when work or a message comes in.
      </Text>
      <Button
        compact
        label="Turn on"
        onPress={() => {
          answer();
          ask();
        }}
      />
      <IconButton icon="close" label="Not now" onPress={answer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.permission,
  },
  reason: {flex: 1, marginRight: spacing.sm},
});
