import { createTransport, type Transporter } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8_000;

export function createMailer(smtpUrl: string, senderAddress: string): Transporter {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: senderAddress },
  );
}
