import {EVENT_TYPES, type EventType} from '@staffroom/protocol';
import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/text/Text';
import {borders, colors, radii, sizes, spacing} from 'src/theme';

import {TypeMark} from './TypeMark';

type Props = {
  day: Date;
  types?: Set<EventType>;
  isChosen: boolean;
  isToday: boolean;
  onPress: () => void;
};

export function DayCell({day, types, isChosen, isToday, onPress}: Props) {
  const marks = EVENT_TYPES.filter(type => types?.has(type));
  const words = [
    format(day, 'EEEE d MMMM'),
    ...(isToday ? ['today'] : []),
    ...marks,
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={words.join(', ')}
      onPress={onPress}
      style={styles.cell}>
      <View
        style={[
          styles.disc,
          isToday && styles.today,
          isChosen && styles.chosen,
        ]}>
        <Text variant="label" color={isChosen ? 'white' : 'text'}>
          {day.getDate()}
        </Text>
      </View>
      <View style={styles.marks}>
        {marks.map(type => (
          <TypeMark key={type} type={type} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    gap: borders.thin,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
  },
  disc: {
    minWidth: sizes.day,
    minHeight: sizes.day,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: {borderWidth: borders.outline, borderColor: colors.accent},
  chosen: {backgroundColor: colors.black},
  marks: {minHeight: sizes.icon.mark, flexDirection: 'row', gap: borders.thin},
});
