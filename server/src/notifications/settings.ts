import {
  ALERT_CATEGORIES,
  type AlertCategory,
  type AlertSettings,
} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import type {Db} from '../platform/database/tables';

declare module '../platform/database/tables' {
  interface Tables {
    silencedAlerts: {userId: string; category: AlertCategory};
  }
}

export async function readAlertSettings(db: Db, userId: string) {
  const silenced = await db
    .selectFrom('silencedAlerts')
    .select('category')
    .where('userId', '=', userId)
    .execute();
  const isOn = (category: AlertCategory) =>
    !silenced.some(row => row.category === category);
  return Object.fromEntries(
    ALERT_CATEGORIES.map(category => [category, isOn(category)]),
  ) as AlertSettings;
}

export async function changeAlertSettings(
  change: Change,
  userId: string,
  wanted: Partial<AlertSettings>,
) {
  const {db} = change;
  const settings = {...(await readAlertSettings(db, userId)), ...wanted};
  const silenced = ALERT_CATEGORIES.filter(category => !settings[category]).map(
    category => ({userId, category}),
  );
  await db.deleteFrom('silencedAlerts').where('userId', '=', userId).execute();
  if (silenced.length > 0)
    await db.insertInto('silencedAlerts').values(silenced).execute();
  change.send([userId], {type: 'changed', topic: 'alertSettings'});
  return settings;
}
