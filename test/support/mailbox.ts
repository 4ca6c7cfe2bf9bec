import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {eventually} from './eventually';

/** A real SMTP server on loopback that keeps what it receives. */
export const startMailbox = async () => {
  const messages = [];
  const behaviour = {refusing: false, hanging: false};
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_sender, _session, done) => {
      if (!behaviour.hanging)
        done(behaviour.refusing ? new Error('Refused') : null);
    },
    onData: (stream, _session, done) =>
      simpleParser(stream, {keepCidLinks: true}).then(message => {
        messages.push(message);
        done();
      }, done),
  });
  // A client that hangs up is no failure of the mailbox.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  /** Waits for the next mail to an address, and removes it from the box. */
  const take = async address => {
    const message = await eventually(
      () => messages.find(({to}) => to.text === address),
      `a mail to ${address}`,
    );
    messages.splice(messages.indexOf(message), 1);
    return Object.assign(message, {
      link: message.text.match(/https?:\/\/\S+/)?.[0],
    });
  };

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    behaviour,
    take,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
};
