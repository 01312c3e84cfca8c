import { BlockList, isIP } from 'node:net';
import type { Config } from './config';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

function isLoopback(hostname: string): boolean {
  const host = hostname.toLowerCase().replace(/^\[|\]$/g, '');
  const family = isIP(host);
  return family === 0 ? host === 'localhost' : LOOPBACK.check(host, family === 6 ? 'ipv6' : 'ipv4');
}

/** The password and the mail leave this machine only over TLS, whatever options the address carries. */
export function requiringTls(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  if (isLoopback(url.hostname)) return url;
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  url.searchParams.set('requireTLS', 'true');
  return url;
}

/** Call it only where `SMTP_URL` is set. */
export async function sendMail(
  { SMTP_URL, MAIL_FROM }: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  mail: { to: string; subject: string; text: string },
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(requiringTls(SMTP_URL!).href).sendMail({ from: MAIL_FROM, ...mail });
}
