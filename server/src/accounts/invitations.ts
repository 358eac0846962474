import {
  type Invite,
  LIMITS,
  type User,
  inviteSchema,
} from '@staffroom/protocol';

import type {Change} from '../platform/database/store';
import {flag} from '../platform/database/tables';
import type {Platform} from '../platform/feature';
import {newId} from '../platform/newId';
import {Refusal} from '../platform/refusal';
import {findUserByEmail, saveUser} from './users';

function nameFromAddress(email: string) {
  const words =
    email
      .split('@')[0]
      ?.split(/[._+-]+/)
      .filter(Boolean) ?? [];
  const name = words
    .map(word => word.replace(/^./u, first => first.toUpperCase()))
    .join(' ');
  return [...(name || email)].slice(0, LIMITS.displayName).join('');
}

export async function invite(
  change: Change,
  {email, displayName, role, isFieldStaff}: Invite,
) {
  const existing = await findUserByEmail(change.db, email);
  if (existing) {
    const advice = existing.active
      ? 'is already invited'
      : 'is deactivated. Reactivate them instead';
    throw new Refusal('conflict', `${email} ${advice}`, {field: 'email'});
  }
  return saveUser(change, {
    id: newId(),
    email,
    displayName: displayName ?? nameFromAddress(email),
    photoKey: null,
    role,
    isFieldStaff: flag(isFieldStaff),
    active: 1,
    createdAt: change.now,
  });
}

export async function inviteMany(
  change: Change,
  {
    people,
    ...standing
  }: Pick<Invite, 'role' | 'isFieldStaff'> & {
    people: {email: string; displayName?: string}[];
  },
) {
  const invited: User[] = [];
  const refused: {email: string; message: string}[] = [];
  for (const {email, displayName} of people) {
    const person = inviteSchema.safeParse({
      email,
      displayName: displayName?.trim() || undefined,
      ...standing,
    });
    if (!person.success) {
      refused.push({
        email,
        message: person.error.issues[0]?.message ?? 'Not valid',
      });
    } else if (!invited.some(user => user.email === person.data.email)) {
      try {
        invited.push(await invite(change, person.data));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({email, message: error.message});
      }
    }
  }
  return {invited, refused};
}

/** One at a time, so that a long list leaves the mail connections free for sign-in codes. */
export async function mailInvitations(
  {mailer, config, log}: Platform,
  from: string,
  people: User[],
) {
  const where = config.PUBLIC_URL
    ? `${config.PUBLIC_URL}/app/ or the Staffroom app`
    : 'Staffroom';
  for (const {email} of people) {
    await mailer
      .send({
        to: email,
        subject: 'You are invited to Staffroom',
        text: `${from} has invited you to Staffroom, your company's app for staff.\n\nOpen ${where} and sign in with this e-mail address. There is no password: you are sent a code each time.\n`,
      })
      .catch((error: unknown) =>
        log.warn({err: error}, 'An invitation could not be mailed'),
      );
  }
}
