import {format, parseISO} from 'date-fns';

/** "January 2027", from "2027-01". */
export const monthLabel = (month: string) =>
  format(parseISO(month), 'MMMM yyyy');

export const pointsLabel = (points: number) =>
  `${points.toLocaleString()} ${points === 1 ? 'point' : 'points'}`;
