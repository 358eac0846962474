import type {Announcement} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

import {useCredit} from './useCredit';

type Props = {announcement: Announcement; now: number};

export function Byline({announcement, now}: Props) {
  const {author, published} = useCredit(announcement, now);
  return (
    <View style={styles.byline}>
      <Avatar id={announcement.authorId} name={author} size="sm" />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {author}
        </Text>
        <Text variant="caption" color="textSecondary">
          {published}
        </Text>
      </View>
      {announcement.pinned && <Tag label="Pinned" icon="pin" />}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});
