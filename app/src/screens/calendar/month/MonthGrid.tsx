import {EVENT_TYPES, type EventType} from '@staffroom/protocol';
import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  format,
  isSameDay,
  isSameMonth,
  startOfDay,
  startOfMonth,
} from 'date-fns';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/text/Text';
import {dayKey} from 'src/helpers/eventDays';
import {borders, colors, spacing} from 'src/theme';

import {TYPE_LOOKS} from '../labels';
import {DayCell} from './DayCell';
import {TypeMark} from './TypeMark';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type Props = {
  chosen: Date;
  onChoose: (day: Date) => void;
  marks: Map<string, Set<EventType>>;
  now: number;
};

export function MonthGrid({chosen, onChoose, marks, now}: Props) {
  const first = startOfMonth(chosen);
  const mondays = eachWeekOfInterval(
    {start: first, end: endOfMonth(first)},
    {weekStartsOn: 1},
  );

  function turn(months: number) {
    const next = addMonths(first, months);
    onChoose(isSameMonth(next, now) ? startOfDay(now) : next);
  }

  return (
    <View style={styles.month}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.share}>
          {format(first, 'MMMM yyyy')}
        </Text>
        {!isSameDay(chosen, now) && (
          <Button
            compact
            variant="text"
            label="Today"
            onPress={() => onChoose(startOfDay(now))}
          />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => turn(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAYS.map(name => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            centered
            style={styles.share}>
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {mondays.map(monday => (
          <View key={dayKey(monday)} style={styles.week}>
            {WEEKDAYS.map((name, index) => {
              const day = addDays(monday, index);
              return isSameMonth(day, first) ? (
                <DayCell
                  key={name}
                  day={day}
                  types={marks.get(dayKey(day))}
                  isChosen={isSameDay(day, chosen)}
                  isToday={isSameDay(day, now)}
                  onPress={() => onChoose(day)}
                />
              ) : (
                <View key={name} style={styles.share} />
              );
            })}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {EVENT_TYPES.map(type => (
          <View key={type} style={styles.key}>
            <TypeMark type={type} />
            <Text variant="caption" color="textSecondary">
              {TYPE_LOOKS[type].label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: borders.thin,
    borderColor: colors.divider,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  share: {flex: 1},
  week: {flexDirection: 'row'},
  weekdays: {paddingVertical: spacing.xs},
  legend: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
