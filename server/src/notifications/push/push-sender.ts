export interface Push {
  token: string;
  text: string;
  /** Where a tap leads. A newer push for the same path replaces the one on the lock screen. */
  path: string;
}

export interface PushSender {
  /** "dead" means that the token will never work again. Rejects on anything worth retrying. */
  send(push: Push): Promise<"sent" | "dead">;
  close?(): Promise<void>;
}

export const PUSH_TIMEOUT_MS = 15_000;
