import {
  type CalendarEvent,
  RSVP_ANSWERS,
  type RsvpAnswer,
  rsvpProblem,
} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {failureOf} from 'src/apis/ApiError';
import {PillRow} from 'src/components/buttons/PillRow';
import {Banner} from 'src/components/feedback/Banner';
import {Text} from 'src/components/text/Text';
import {useMe} from 'src/hooks/account/useMe';
import {useNow} from 'src/hooks/ui/useNow';
import {calendarApi, selectEvent, storeEvent} from 'src/redux/calendarApi';
import {useAppStore} from 'src/redux/hooks';
import {borders, colors, spacing} from 'src/theme';

import {ANSWER_LOOKS} from '../labels';

const OPTIONS = RSVP_ANSWERS.map(value => ({
  value,
  label: ANSWER_LOOKS[value].label,
}));

function withAnswer(event: CalendarEvent, myAnswer: RsvpAnswer) {
  const change = (counted: RsvpAnswer) =>
    Number(myAnswer === counted) - Number(event.myAnswer === counted);
  return {
    ...event,
    myAnswer,
    goingCount: event.goingCount + change('going'),
    maybeCount: event.maybeCount + change('maybe'),
  };
}

type Props = {event: CalendarEvent};

export function Rsvp({event}: Props) {
  const store = useAppStore();
  const obstacle = rsvpProblem(event, useMe().id, useNow());
  const [send, {isLoading, originalArgs, error}] =
    calendarApi.useAnswerEventMutation();

  async function choose(answer: RsvpAnswer) {
    // Two under way could arrive in the wrong order.
    if (isLoading) return;
    const reply = await send({eventId: event.id, answer});
    const latest = selectEvent(store.getState(), event.id);
    if (!reply.error && latest)
      store.dispatch(storeEvent(withAnswer(latest, answer)));
  }

  return (
    <View style={styles.rsvp}>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {obstacle ? 'Attendees' : 'Are you going?'}
        </Text>
        <Text variant="label" color="textSecondary" aria-live="polite">
          {`${event.goingCount} going · ${event.maybeCount} maybe`}
        </Text>
      </View>
      {obstacle ? (
        <Text color="textSecondary">
          {obstacle}.
          {event.myAnswer &&
            ` Your answer: ${ANSWER_LOOKS[event.myAnswer].label}.`}
        </Text>
      ) : (
        <PillRow
          label="Your answer"
          options={OPTIONS}
          value={
            isLoading ? originalArgs?.answer : (event.myAnswer ?? undefined)
          }
          onChange={answer => void choose(answer)}
        />
      )}
      {!!error && (
        <Banner inset tone="danger" message={failureOf(error).message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rsvp: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopWidth: borders.thin,
    borderColor: colors.divider,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
