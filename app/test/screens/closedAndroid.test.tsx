import {runService, systemScreen, telephony} from '../support/callModules';
import {
  type ClosedPhone,
  startClosedPhone,
  until,
} from '../support/closedPhone';
import {system} from '../support/notifications';

let phone: ClosedPhone;
beforeEach(async () => {
  phone = await startClosedPhone('android');
});
afterEach(() => phone.stop());

test('swiped away, the service shows a call on the system screen, and answering joins it', async () => {
  expect(telephony.service).toMatchObject({
    foregroundServiceType: ['remoteMessaging'],
  });
  phone.moveTo('background');

  const callId = await phone.anaCalls();
  await phone.systemShows(callId, {name: 'Ana', state: 'ringing'});
  systemScreen.answer(callId);

  await phone.benIs(callId, 'joined');
  await phone.systemShows(callId, {state: 'active'});
  expect(telephony.timesBroughtToFront).toBe(1);
  expect(telephony.rings).toBe(1);
  expect(system.takesPushes).toBe(false);

  systemScreen.hangUp(callId);
  await phone.benIs(callId, 'left');
});

test('a service that Android revives in a new process rings and alerts, and ends at sign-out', async () => {
  const options = telephony.service;
  phone.kill();
  await phone.launch('background');
  runService(options);
  await phone.isOnline();

  const callId = await phone.anaCalls();
  await phone.systemShows(callId, {state: 'ringing'});
  await phone.asAna(`/calls/${callId}/hang-up`, {});
  await phone.systemShows(callId, {state: 'ended 6'});
  await until(() => expect(system.tray.size).toBe(1));
  expect(telephony.service).not.toBeNull();

  await phone.signOut();
  await until(() => expect(telephony.service).toBeNull());
});

test('declining on the system screen declines the call', async () => {
  const callId = await phone.anaCalls();
  await phone.systemShows(callId, {state: 'ringing'});

  systemScreen.hangUp(callId);

  await phone.benIs(callId, 'declined');
});

test('the ring stops when the call is answered on another phone', async () => {
  const callId = await phone.anaCalls();
  await phone.systemShows(callId, {state: 'ringing'});

  const elsewhere = {peerId: 'tablet'};
  await phone.company.call(
    'POST',
    `/calls/${callId}/answer`,
    elsewhere,
    phone.ben,
  );

  await phone.systemShows(callId, {state: 'ended 4'});
});

test('without the calling account a call is a notification, which goes with the ring', async () => {
  telephony.hasCallingAccount = false;
  phone.moveTo('background');
  const titles = () =>
    [...system.tray.values()].map(request => request.content.title);

  const callId = await phone.anaCalls();
  await until(() => expect(titles()).toEqual(['Ana is calling']));
  await phone.calls().answer(callId);

  await until(() => expect(titles()).toEqual([]));
  expect(telephony.rings).toBe(0);
});
