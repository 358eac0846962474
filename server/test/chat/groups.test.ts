import {chatEndpoints, userEndpoints} from '@staffroom/protocol';
import {expect, test} from 'vitest';

import {startGroup} from '../support/chat';
import {startCompany} from '../support/company';
import {canDownload, uploadPhoto} from '../support/photos';

const {start, rename, addMembers, setAdmin, removeMember, mute} = chatEndpoints;
const adminsOf = ({members}) =>
  members.filter(member => member.isAdmin).map(member => member.userId);

test('a group takes a name and up to 100 colleagues', async () => {
  const {admin} = await startCompany();
  const people = Array.from({length: 101}, (_, index) => ({
    email: `p${index}@example.com`,
  }));
  const [extra, ...memberIds] = (
    await admin.call(userEndpoints.inviteMany, {body: {people}})
  ).invited.map(user => user.id);

  expect((await admin.attempt(start, {body: {memberIds}})).body.field).toBe(
    'name',
  );
  expect(
    (
      await admin.attempt(start, {
        body: {memberIds: [extra, ...memberIds], name: 'All'},
      })
    ).status,
  ).toBe(400);
  expect(
    (
      await admin.attempt(start, {
        body: {memberIds: [extra, 'nobody'], name: 'All'},
      })
    ).status,
  ).toBe(422);
  const group = await admin.call(start, {body: {memberIds, name: 'All'}});
  expect(group.memberIds).toHaveLength(101);
  expect(
    (
      await admin.attempt(addMembers, {
        params: group,
        body: {memberIds: [extra]},
      })
    ).status,
  ).toBe(422);
});

test('admins change a group, and each change is a line in it', async () => {
  const {company, id, ana, ben, cy, dee} = await startGroup();
  for (const [endpoint, input] of [
    [rename, {name: 'Mine'}],
    [addMembers, {memberIds: [dee.id]}],
    [setAdmin, {userId: ben.id, isAdmin: true}],
    [removeMember, {userId: cy.id}],
  ]) {
    expect((await ben.act(endpoint, input)).status).toBe(422);
    expect((await dee.act(endpoint, input)).status).toBe(404);
  }
  expect(
    (await company.admin.attempt(chatEndpoints.history, {params: {id}})).status,
  ).toBe(404);

  await ana.act(setAdmin, {userId: ben.id, isAdmin: true});
  await ben.act(rename, {name: 'Night shift'});
  await ben.act(addMembers, {memberIds: [dee.id, cy.id]});
  await ben.act(removeMember, {userId: cy.id});
  await dee.act(removeMember, {userId: dee.id});

  expect(
    (await ana.history()).reverse().map(message => message.line.kind),
  ).toEqual(['created', 'admin', 'renamed', 'added', 'removed', 'left']);
  expect(await ana.group()).toMatchObject({
    name: 'Night shift',
    unreadCount: 0,
  });
  expect((await ana.group()).memberIds.sort()).toEqual([ana.id, ben.id].sort());
});

test('a later joiner sees nothing from before, not even through a quote', async () => {
  const {id, ana, dee} = await startGroup();
  const {cursor} = await dee.catchUp();
  const imageKey = await uploadPhoto(ana);
  const early = await ana.socket.say(id, 'Secret plan', {imageKey});
  await ana.act(addMembers, {memberIds: [dee.id]});
  await ana.socket.ask({
    type: 'message.edit',
    messageId: early.id,
    text: 'Secret plan B',
  });
  await ana.socket.ask({
    type: 'message.react',
    messageId: early.id,
    emoji: '👍',
    on: true,
  });
  await ana.socket.say(id, 'As I said', {
    replyToId: early.id,
    mentionIds: [dee.id, 'nobody'],
  });
  await dee.socket.next('message.new', ({message}) => message.text);

  expect((await dee.history())[0]).toMatchObject({
    replyToId: early.id,
    mentionIds: [dee.id],
  });
  const seen = [
    await dee.history(),
    await dee.history({direction: 'newer'}),
    await dee.catchUp(cursor),
    await dee.search('plan'),
    dee.socket.frames,
  ];
  expect(JSON.stringify(seen)).not.toContain('Secret');
  expect(
    (await dee.attempt(chatEndpoints.message, {params: early})).status,
  ).toBe(404);
  expect(await canDownload(dee, imageKey)).toBe(false);
});

test('someone removed while connected gets no frame, search hit or photo', async () => {
  const {id, ana, ben, cy} = await startGroup();
  const {cursor} = await cy.catchUp();
  await ana.socket.say(id, 'Rota one');
  await ana.act(removeMember, {userId: cy.id});
  const imageKey = await uploadPhoto(ana);
  await ana.socket.say(id, 'Rota two', {imageKey});
  await ben.socket.next('message.new', ({message}) => message.imageKey);
  await cy.socket.ping();

  expect(cy.socket.frames.slice(-2).map(frame => frame.type)).toEqual([
    'conversation.removed',
    'pong',
  ]);
  expect((await cy.catchUp(cursor)).frames).toMatchObject([
    {type: 'conversation.removed', conversationId: id},
  ]);
  expect([await cy.search('rota'), await canDownload(cy, imageKey)]).toEqual([
    [],
    false,
  ]);
  expect(
    (
      await cy.socket.ask({
        type: 'message.send',
        conversationId: id,
        text: 'Hi',
      })
    ).code,
  ).toBe('not_found');
});

test('a group always has an active admin', async () => {
  const {company, ana, ben, cy} = await startGroup();
  expect(
    (await ana.act(setAdmin, {userId: ana.id, isAdmin: false})).status,
  ).toBe(422);
  await ana.act(removeMember, {userId: ana.id});
  expect(adminsOf(await cy.group())).toEqual([ben.id]);
  await company.deactivate(ben);
  expect(adminsOf(await cy.group())).toContain(cy.id);
});

test("a mute is one person's own, and reaches their other devices", async () => {
  const {ana, ben} = await startGroup();
  const {cursor} = await ben.catchUp();
  await ben.act(mute, {muted: true});

  expect((await ben.catchUp(cursor)).frames).toMatchObject([
    {conversation: {muted: true}},
  ]);
  expect((await ana.group()).muted).toBe(false);
});

test('someone who returns to a group whose members were all deactivated becomes its admin', async () => {
  const {company, ana, ben, cy} = await startGroup();
  for (const person of [cy, ben, ana]) await company.deactivate(person);
  await company.admin.call(userEndpoints.change, {
    params: {id: ben.id},
    body: {active: true},
  });

  const returned = await company.signIn(ben.email);
  const [group] = (await returned.call(chatEndpoints.list)).items;
  expect(adminsOf(group)).toContain(ben.id);
});
