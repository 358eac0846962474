interface OtherTabs {
  tell: (news: unknown) => void;
  /** Never hears what this tab told. */
  listen: (listener: (news: unknown) => void) => void;
}

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = {
  tell: () => undefined,
  listen: () => undefined,
};
