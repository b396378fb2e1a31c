import { ApiError } from "@local-job-map/core/client";
import { refusal, signedOut } from "@local-job-map/core/contract/refusal";
import { currentLanguage } from "../i18n/language";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

const noConnection = refusal("NO_CONNECTION", 0, {
  en: "This needs a connection. Check yours and try again.",
  es: "Esto necesita conexión. Revisa la tuya y vuelve a intentarlo.",
});

/** Anything but the server's own refusal counts as no answer: a timeout, a cut body, a Wi-Fi sign-in page. */
export const toApiError = (error: unknown): ApiError =>
  error instanceof ApiError
    ? error
    : new ApiError(0, { code: noConnection.code, message: noConnection.phrase[currentLanguage()] });

/** No answer, or a fault of the server's. */
export const isUnreachable = ({ status }: ApiError): boolean => status === 0 || status === 408 || status >= 500;

/** Whether the same call may succeed later. */
export const isPassing = (error: ApiError): boolean => isUnreachable(error) || error.status === 429;

export const isSessionRefused = ({ code }: ApiError): boolean => code === signedOut.code;
