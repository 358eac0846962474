import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {dayLabel} from 'src/helpers/chatTimes';
import type {ChatEntry} from 'src/redux/live/chatSelectors';
import {spacing} from 'src/theme';

import {Bubble} from './Bubble';
import {FailureNote} from './FailureNote';

type Props = {
  entry: ChatEntry;
  isOwn: boolean;
  startsDay: boolean;
  /** The message above is someone else's. */
  startsTurn: boolean;
};

export const MessageRow = memo(function Row({
  entry,
  isOwn,
  startsDay,
  startsTurn,
}: Props) {
  return (
    <View style={[styles.row, startsTurn && styles.turn]}>
      {startsDay && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          centered
          style={styles.day}>
          {dayLabel(entry.at)}
        </Text>
      )}
      <Bubble entry={entry} isOwn={isOwn} />
      {entry.failure !== null && (
        <FailureNote clientId={entry.clientId} reason={entry.failure} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.gutter, paddingTop: spacing.xs},
  turn: {paddingTop: spacing.lg},
  day: {paddingTop: spacing.sm, paddingBottom: spacing.lg},
});
