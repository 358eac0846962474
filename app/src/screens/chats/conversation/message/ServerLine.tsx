import type {ChatLine} from '@staffroom/protocol';
import {StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {YOU, describeLine} from 'src/helpers/chatLines';
import {useMe} from 'src/hooks/account/useMe';
import {useAppSelector} from 'src/redux/hooks';
import {spacing} from 'src/theme';

type Props = {line: ChatLine; senderId: string};

export function ServerLine({line, senderId}: Props) {
  const me = useMe();
  const sentence = useAppSelector(({people}) =>
    describeLine(line, senderId, id =>
      id === me.id ? YOU : (people[id]?.displayName ?? 'Colleague'),
    ),
  );
  return (
    <Text variant="caption" color="textSecondary" centered style={styles.line}>
      {sentence}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {paddingHorizontal: spacing.xxl, paddingTop: spacing.md},
});
