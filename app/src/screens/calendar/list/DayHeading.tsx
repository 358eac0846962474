import {format, isSameDay, isSameYear} from 'date-fns';
import {StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

type Props = {day: Date; now: number};

export function DayHeading({day, now}: Props) {
  return (
    <Text role="heading" variant="strong" style={styles.heading}>
      {format(day, isSameYear(day, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')}
      {isSameDay(day, now) && (
        <Text variant="label" color="accentText">
          {' · Today'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
});
