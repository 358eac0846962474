export const applePush = null;
