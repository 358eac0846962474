import {TZDate} from '@date-fns/tz';
import {lightFormat} from 'date-fns/lightFormat';

export const monthAt = (time: number, timeZone: string) =>
  lightFormat(new TZDate(time, timeZone), 'yyyy-MM');
