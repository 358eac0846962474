import {usePerson} from 'src/hooks/people/usePerson';
import {useFollowTopic} from 'src/hooks/requests/useFollowTopic';
import {recognitionApi} from 'src/redux/recognitionApi';

export function useEmployeeOfMonth() {
  const query = recognitionApi.useEmployeeOfMonthQuery();
  useFollowTopic('recognition', query);
  const {currentMonth, latest} = query.data ?? {};
  const person = usePerson(latest?.userId);
  // Deactivation is not announced as a change of recognition.
  const honour = latest && person?.active ? {...latest, person} : undefined;
  return {
    query,
    currentMonth,
    honour,
    /** The choice has been read, and so has the person whom it names. */
    isKnown: latest === null || Boolean(person),
  };
}
