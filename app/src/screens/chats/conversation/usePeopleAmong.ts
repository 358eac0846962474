import {shallowEqual} from 'react-redux';
import {useAppSelector} from 'src/redux/hooks';

/** The people with these ids. It draws again only when one of them changes. */
export const usePeopleAmong = (ids: string[]) =>
  useAppSelector(
    ({people}) => ids.flatMap(id => people[id] ?? []),
    shallowEqual,
  );
