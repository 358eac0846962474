import {taskEndpoints} from '@staffroom/protocol';
import type {Alert, Notifier} from 'src/device/alert';
import {createPushGateway} from 'src/redux/alerts/createPushGateway';
import {expect} from 'vitest';

import {type Device, sendAll} from '../live/support/device';
import {twoColleagues} from '../live/support/office';

/** Runs the gateway on a device that lies in a pocket, with a tray in place of the system's. */
export function withAlerts(device: Device) {
  const tray = new Map<string, Alert>();
  const heard: Alert[] = [];
  const banners: Alert[] = [];
  let tap = (_: Alert) => {};

  const notifier: Notifier = {
    permission: async () => 'granted',
    askPermission: async () => {},
    remedy: {advice: ''},
    async show(alert) {
      heard.push(alert);
      tray.set(alert.key, alert);
    },
    shown: async () => [...tray.values()],
    dismiss: async key => void tray.delete(key),
    clear: async () => tray.clear(),
    onTap(listener) {
      tap = listener;
      return () => {};
    },
    onPush() {},
    alone: job => job(),
  };

  function start() {
    const {store, live} = device;
    const gateway = createPushGateway(store, live, {
      api: device.api,
      notifier,
      storage: device.disk.mount(() => device.store === store),
      isInFront: () => phone.isInFront,
      isOn: () => true,
    });
    gateway.onMessage(alert => banners.push(alert));
    return gateway;
  }

  const phone = {
    isInFront: false,
    tray,
    heard,
    banners,
    gateway: start(),
    tap: (alert: Alert) => tap(alert),
    /** Waits until these, and no others, have been shown since the start. */
    hears: (...bodies: unknown[]) =>
      expect.poll(() => heard.map(alert => alert.body)).toEqual(bodies),
    async relaunch() {
      device.relaunch();
      phone.gateway = start();
      await device.becomes('online');
    },
  };
  return phone;
}

/** Ben's phone has alerts. Ana writes to him, and Mia gives him tasks. */
export async function bensPhone() {
  const office = await twoColleagues();
  const {company, accounts, ana, ben, chat} = office;
  const mia = await company.hire('Mia', {role: 'manager'});
  return {
    ...office,
    mia,
    phone: withAlerts(ben),
    say: (...texts: string[]) => sendAll(ana, chat, texts),
    assign: (title: string, assigneeId = accounts[1].id) =>
      mia.call(taskEndpoints.create, {
        body: {title, assigneeId, dueAt: '2099-01-01T09:00:00Z'},
      }),
  };
}
