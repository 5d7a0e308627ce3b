import {once} from 'node:events';
import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

export const REJECTED_EMAIL = 'rejected@example.com';

/** Runs a real SMTP server on loopback. The text of a mail includes its headers. */
export const setUpSmtpServer = () => {
  const smtp = {url: '', mails: []};
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, callback) =>
      callback(password === 'secret' ? null : new Error('Invalid password'), {
        user: username,
      }),
    onRcptTo: ({address}, _session, callback) =>
      callback(
        address === REJECTED_EMAIL ? new Error(`No mailbox ${address}`) : null,
      ),
    onData: async (stream, {envelope}, callback) => {
      smtp.mails.push({
        from: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({address}) => address),
        text: await text(stream),
      });
      callback();
    },
  });

  beforeAll(async () => {
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    smtp.url = `smtp://bhunadi:secret@127.0.0.1:${listener.address().port}`;
  });
  afterEach(() => {
    smtp.mails.length = 0;
  });
  afterAll(() => new Promise(resolve => smtpServer.close(resolve)));
  return smtp;
};
