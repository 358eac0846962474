import {hasRole} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FloatingButton} from 'src/components/buttons/FloatingButton';
import {SubTabs} from 'src/components/tabs/SubTabs';
import {useMe} from 'src/hooks/account/useMe';
import {useAppNavigation} from 'src/navigation/useAppNavigation';

import {Leaderboard} from './components/Leaderboard';
import {PointsHistory} from './components/PointsHistory';

const VIEWS = [
  {value: 'leaderboard', label: 'Leaderboard'},
  {value: 'history', label: 'My points'},
] as const;

export function RecognitionScreen() {
  const navigation = useAppNavigation();
  const canAward = hasRole(useMe(), 'manager');
  const [view, setView] =
    useState<(typeof VIEWS)[number]['value']>('leaderboard');
  return (
    <View style={styles.screen}>
      <SubTabs options={VIEWS} value={view} onChange={setView} />
      {view === 'leaderboard' ? (
        <Leaderboard canAward={canAward} />
      ) : (
        <PointsHistory />
      )}
      {canAward && (
        <FloatingButton
          label="Award points"
          onPress={() => navigation.navigate('AwardPoints')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
