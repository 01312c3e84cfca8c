import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { requiringTls, sendMail } from './mail';

const MAIL = { to: 'ann@example.org', subject: 'Reset', text: 'the-secret-link' };
const REPLIES = { EHLO: '250-hello\r\n250 AUTH PLAIN', STAR: '502 no', AUTH: '235 ok', DATA: '354 go on' };

/** Sends to a loopback server that offers no STARTTLS, with the options that `smtpUrl` would be given. */
async function heardWith(smtpUrl) {
  const heard = [];
  const server = createServer((socket) => {
    let inBody = false;
    socket.write('220 ready\r\n');
    createInterface({ input: socket })
      .on('error', () => undefined)
      .on('line', (line) => {
        heard.push(line);
        if (inBody && line !== '.') return;
        inBody = line === 'DATA';
        socket.write(`${REPLIES[line.slice(0, 4)] ?? '250 ok'}\r\n`);
      });
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = Object.assign(requiringTls(smtpUrl), { host: `127.0.0.1:${server.address().port}` });
  const error = await sendMail({ SMTP_URL: url.href, MAIL_FROM: 'app@example.org' }, MAIL).catch((e) => e);
  return { error, text: heard.join('\n') };
}

it.each([
  'smtp://app:secret@mail.example.org',
  'smtp://app:secret@127.0.0.1.example.org',
  'smtp://app:secret@192.0.2.1?ignoreTLS=true&opportunisticTLS=true&requireTLS=false',
])('%s sends neither the password nor the mail without TLS', async (url) => {
  const { error, text } = await heardWith(url);
  expect(error).toMatchObject({ code: 'ETLS' });
  expect(text).not.toMatch(/AUTH|the-secret-link/);
});

it.each(['smtp://LocalHost', 'smtp://127.0.0.1', 'smtp://[::1]'])('%s needs no TLS', async (url) => {
  expect(await heardWith(url)).toEqual({ error: undefined, text: expect.stringContaining(MAIL.text) });
});
