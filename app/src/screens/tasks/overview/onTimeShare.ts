import type {Workload} from '@staffroom/protocol';

/** Rounded down, so that 100% means that nothing was late. */
export const onTimeShare = ({
  done,
  doneOnTime,
}: Pick<Workload, 'done' | 'doneOnTime'>) =>
  done === 0 ? '–' : `${Math.floor((doneOnTime * 100) / done)}%`;
