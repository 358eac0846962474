import type {otherTabs as onPhones} from './otherTabs';

const channel = new BroadcastChannel('staffroom.tabs');

export const otherTabs: typeof onPhones = {
  tell: news => channel.postMessage(news),
  listen: listener =>
    channel.addEventListener('message', ({data}) => listener(data)),
};
