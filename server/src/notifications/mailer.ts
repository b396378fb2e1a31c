import { SECOND } from "@local-job-map/core/rules/calendar";
import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

export interface Mailer {
  /** Rejects when the mail wasn't accepted. */
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT = 15 * SECOND;

const logMailer: Mailer = {
  async send({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};

function smtpMailer(url: string, from: string): Mailer {
  const timeouts = { connectionTimeout: SMTP_TIMEOUT, greetingTimeout: SMTP_TIMEOUT, socketTimeout: SMTP_TIMEOUT };
  const transport = createTransport({ ...timeouts, url }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL = "http://localhost" }: Settings): Mailer {
  if (!SMTP_URL) return logMailer;
  return smtpMailer(SMTP_URL, MAIL_FROM ?? `Local Job Map <no-reply@${new URL(PUBLIC_URL).hostname}>`);
}
