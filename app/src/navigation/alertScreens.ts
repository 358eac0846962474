import {StackActions} from '@react-navigation/native';
import type {Alert, AlertCategory} from 'src/device/alert';

import {navigationRef} from './navigationRef';
import {showConversation} from './showConversation';
import type {TabName} from './types';

interface Destination {
  open(id: string): void;
  /** The screen in front shows this news already. */
  isShowing(id: string): boolean;
}

function isTaskOpen(taskId: string) {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'TaskDetail' && route.params.taskId === taskId;
}

function isChatOpen(id: string) {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Conversation' && route.params.conversationId === id;
}

function isAnnouncementOpen(id: string) {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Announcement' && route.params.announcementId === id;
}

const isOnTab = (tab: TabName) =>
  String(navigationRef.getCurrentRoute()?.name) === tab;

/** A record with no screen of its own is shown on its category's tab. */
const TARGETS: Partial<
  Record<NonNullable<Alert['target']>['kind'], Destination>
> = {
  task: {
    isShowing: isTaskOpen,
    open(taskId) {
      if (isTaskOpen(taskId)) return;
      navigationRef.dispatch(StackActions.push('TaskDetail', {taskId}));
    },
  },
  event: {
    // A reminder is news even to someone who is looking at its event.
    isShowing: () => false,
    open: eventId => navigationRef.navigate('EventDetail', {eventId}),
  },
  announcement: {
    isShowing: isAnnouncementOpen,
    open(announcementId) {
      if (isAnnouncementOpen(announcementId)) return;
      navigationRef.dispatch(
        StackActions.push('Announcement', {announcementId}),
      );
    },
  },
  chat: {
    isShowing: id => isOnTab('Chats') || isChatOpen(id),
    open(conversationId) {
      if (!isChatOpen(conversationId)) showConversation({conversationId});
    },
  },
};

/** Where a summary leads. Announcements have their list off the tabs. */
const LISTS: Record<Exclude<AlertCategory, 'announcements'>, TabName> = {
  tasks: 'Tasks',
  chat: 'Chats',
  calls: 'Chats',
  calendar: 'Calendar',
  recognition: 'Recognition',
};

export function openAlert({target, category}: Alert) {
  const destination = target && TARGETS[target.kind];
  if (destination) destination.open(target.id);
  else if (category === 'announcements')
    navigationRef.navigate('Announcements');
  else navigationRef.navigate('Tabs', {screen: LISTS[category]}, {pop: true});
}

export function isAlertOnScreen({target, category}: Alert) {
  if (!target) return category !== 'announcements' && isOnTab(LISTS[category]);
  return TARGETS[target.kind]?.isShowing(target.id) ?? false;
}
