import { createClient } from "@local-job-map/core/client";
import type { Language } from "@local-job-map/core/rules/language";

export const clientFor = (url: string, token?: string, language: Language = "en") =>
  createClient({ token, language, post: (path, request) => fetch(url + path, { method: "POST", ...request }) });
