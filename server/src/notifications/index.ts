import {DAY, HOUR} from '../platform/clock';
import type {Feature, Platform} from '../platform/feature';
import {newNotifications} from './notify';

const KEPT_MS = 30 * DAY;

export const notifications = ({store}: Platform): Feature => ({
  changes: [newNotifications],
  jobs: [
    {
      name: 'purge old notifications',
      everyMs: HOUR,
      run: () =>
        store.write(({db, now}) =>
          db
            .deleteFrom('notifications')
            .where('at', '<', now - KEPT_MS)
            .execute(),
        ),
    },
  ],
});
