import { type Client, type Connection, createClient } from "@local-job-map/core/client";
import { SECOND } from "@local-job-map/core/rules/calendar";
import { currentLanguage } from "../i18n/language";
import { serverUrl } from "../platform/server-url";

const TIMEOUT_MS = 15 * SECOND;
/** An upload gets longer, as if it went at 20 KB a second. */
const CHARACTERS_PER_MS = 20;

/** The time limit covers the answer's body too. */
export async function fetchText(path: string, request: RequestInit, timeoutMs: number) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const answer = await fetch(serverUrl + path, { ...request, signal: controller.signal });
    return { status: answer.status, text: await answer.text() };
  } finally {
    clearTimeout(timer);
  }
}

const post: Connection["post"] = async (path, request) => {
  const timeoutMs = TIMEOUT_MS + request.body.length / CHARACTERS_PER_MS;
  const { status, text } = await fetchText(path, { ...request, method: "POST" }, timeoutMs);
  return { status, json: async () => JSON.parse(text) };
};

/** A client keeps its token for life, so that one account's call can never go out as another's. */
export const clientFor = (token?: string): Client =>
  createClient({
    post,
    token,
    get language() {
      return currentLanguage();
    },
  });
