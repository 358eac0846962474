import {sql} from 'kysely';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';

import {version} from '../../../package.json';
import {secretPath} from '../../src/platform/secret';
import {startCompany} from '../support/company';
import {uploadPhoto} from '../support/photos';
import {startRelay} from '../support/relay';

// Run once for each release that changes what is stored, and commit the folder that it makes:
//   STORE_RELEASE=1 npx vitest run server/test/stored/make.test.ts
test.runIf(process.env.STORE_RELEASE)(
  "keep a sample of this release's data folder",
  async () => {
    const relay = await startRelay();
    onTestFinished(() => void relay.close());
    relay.isDown = true;
    const company = await startCompany(
      {
        TIME_ZONE: 'Europe/London',
        PUSH_RELAY_URL: relay.url,
        PUSH_PREVIEWS: 'true',
      },
      {startAt: '2027-01-11T08:00:00Z'},
    );
    const {DATA_DIR} = company.server().platform.config;
    await writeFile(secretPath(DATA_DIR), 'sample data, not a secret');
    await company.restart();

    const admin = await company.signIn(company.admin.email);
    const hire = async (displayName, email, standing = {}) => {
      await post(admin, '/users', {displayName, email, ...standing});
      return company.signIn(email);
    };
    async function send(person, method, path, body, headers?) {
      const reply = await person.request(method, path, body, headers);
      expect(reply.status, path).toBe(200);
      return reply.body;
    }
    const post = (person, path, body, headers?) =>
      send(person, 'POST', path, body, headers);
    const ana = await hire('Ana Conceição', 'ana@example.com', {
      isFieldStaff: true,
    });
    const ben = await hire('Ben Ito', 'ben@example.com');
    const cy = await hire('Cy Okafor', 'cy@example.com', {role: 'manager'});
    const photoKey = await uploadPhoto(ana);
    await send(ana, 'PATCH', '/me', {photoKey});
    await send(ana, 'PATCH', '/me/alerts', {calendar: false});

    const conversationId = await ana.chatWith(admin, ben, cy);
    const [anas, admins] = [await ana.connect(), await admin.connect()];
    const resent = {
      type: 'message.send',
      clientId: 'sample',
      conversationId,
      text: 'غرفة B12 جاهزة',
      imageKey: photoKey,
    };
    const first = (await anas.ask(resent)).message;
    const reply = await admins.say(conversationId, 'Thanks', {
      replyToId: first.id,
      mentionIds: [ana.id],
    });
    const slip = await anas.say(conversationId, 'Wrong chat');
    await admins.ask({
      type: 'message.edit',
      messageId: reply.id,
      text: 'Thanks, @Ana, see you at the café',
    });
    await admins.ask({
      type: 'message.react',
      messageId: first.id,
      emoji: '👍🏽',
      on: true,
    });
    await admins.ask({
      type: 'read.mark',
      conversationId,
      lastReadMessageId: first.id,
    });
    await anas.ask({type: 'message.delete', messageId: slip.id});
    await send(
      ana,
      'DELETE',
      `/conversations/${conversationId}/members/${cy.id}`,
      {},
    );
    await send(admin, 'PATCH', `/users/${cy.id}`, {active: false});
    const call = await post(ana, '/calls', {conversationId, kind: 'voice'});
    await post(ana, `/calls/${call.id}/hang-up`, {});

    const task = await post(admin, '/tasks', {
      title: 'Check the freezers',
      assigneeId: ana.id,
      priority: 'high',
      dueAt: '2027-01-11T12:00:00Z',
      checklist: ['Front', 'Back'],
      repeat: 'daily',
    });
    await post(ana, `/tasks/${task.id}/events`, {action: 'accept'});
    await post(ana, `/tasks/${task.id}/events`, {
      action: 'done',
      proofKeys: [photoKey],
      checked: ['Front', 'Back'],
    });
    await post(admin, '/announcements', {
      title: 'Stocktake',
      body: 'We open at ten on Friday.',
      pinned: true,
    });
    const event = await post(admin, '/events', {
      type: 'meeting',
      title: 'Briefing',
      startAt: '2027-01-15T09:00:00Z',
      endAt: '2027-01-15T09:30:00Z',
      inviteeIds: [ana.id],
      reminderMinutes: 15,
    });
    await post(ana, '/rsvps', {eventId: event.id, answer: 'going'});
    const retried = {
      path: '/points',
      body: {toUserId: ana.id, points: 10, reason: 'Covered a shift'},
      headers: {'idempotency-key': 'sample'},
    };
    await post(admin, retried.path, retried.body, retried.headers);
    await send(admin, 'PUT', '/employee-of-month', {userId: ana.id});
    await send(ana, 'PUT', '/locations/status', {status: 'sharing'});
    await post(ana, '/locations', {
      lat: 51.5,
      lng: -0.12,
      accuracyM: 12,
      at: '2027-01-11T08:00:00Z',
    });

    // What is still under way when the server stops: a push, a sign-in and an invitation.
    await company.runJobs();
    await send(ben, 'PUT', '/me/device', {
      platform: 'ios',
      pushToken: 'sample-token',
    });
    await anas.say(conversationId, 'The van is here');
    await company.runJobs();
    await post(company.anonymous, '/auth/code', {email: ben.email});

    const chat = `/conversations/${conversationId}/messages`;
    const reads = [
      [
        admin,
        [
          '/conversations',
          chat,
          '/messages/search?q=cafe',
          '/tasks?view=team',
          `/tasks/${task.id}/events`,
          '/task-repeats',
          '/locations/latest',
        ],
      ],
      [
        ana,
        [
          '/me',
          '/me/alerts',
          '/announcements',
          '/events',
          '/points',
          '/points/leaderboard',
          '/employee-of-month',
          `/calls/${call.id}`,
        ],
      ],
    ];
    const people = {};
    for (const [person, paths] of reads) {
      const replies = {};
      for (const path of paths) {
        const {serverTime: _, ...body} = await send(
          person,
          'GET',
          path,
          undefined,
        );
        replies[path] = body;
      }
      people[person.email] = {
        refreshToken: person.session.refreshToken,
        cursor: (await person.catchUp()).cursor,
        replies,
      };
    }
    await post(admin, '/users', {email: 'dee@example.com'});

    for (const {name} of await company.db().introspection.getTables()) {
      const {rows} = await sql`select 1 from ${sql.table(name)}`.execute(
        company.db(),
      );
      expect(rows, name).not.toEqual([]);
    }
    await company.stop();

    const folder = join(import.meta.dirname, version);
    await mkdir(folder);
    await cp(DATA_DIR, join(folder, 'data'), {
      recursive: true,
      filter: path => basename(path) !== 'lock',
    });
    const held = {
      stoppedAt: new Date(company.clock.now()),
      people,
      photoKey,
      resent: {frame: resent, id: first.id},
      retried,
      code: {email: ben.email, code: company.codeFor(ben.email)},
    };
    await writeFile(join(folder, 'held.json'), JSON.stringify(held));
  },
);
