import {type Clock, MINUTE} from './clock';
import {tooFast} from './refusal';

/** A token bucket per user, in this node's memory, which holds one minute's allowance. */
export function createRateLimit(clock: Clock, perMinute: number, what: string) {
  const buckets = new Map<string, {tokens: number; at: number}>();
  const tokensPerMs = perMinute / MINUTE;

  return function take(userId: string) {
    const now = clock.now();
    let bucket = buckets.get(userId);
    if (!bucket) buckets.set(userId, (bucket = {tokens: perMinute, at: now}));
    const refill = Math.max(0, now - bucket.at) * tokensPerMs;
    bucket.tokens = Math.min(perMinute, bucket.tokens + refill);
    bucket.at = now;
    if (bucket.tokens < 1)
      throw tooFast(what, Math.ceil((1 - bucket.tokens) / tokensPerMs));
    bucket.tokens -= 1;
  };
}
