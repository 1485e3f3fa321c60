const { once } = require('node:events');
const { text: readText } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

/** An SMTP server that records the messages that it accepts, each as `{ recipient, messageId, source }`. */
function createRelay(port) {
  let server;
  let withheldReplies = null;

  const relay = {
    messages: [],
    /** The recipients whose message was accepted while its reply was withheld. */
    unconfirmedRecipients: new Set(),
    /** While this is true, every recipient is answered with 451. */
    isDeferring: false,
    deferredCount: 0,

    async start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo: checkRecipient,
        onData: acceptMessage,
      });
      server.on('error', (error) => {
        // A client that is killed or times out resets its connection.
        if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
      });
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => (server ? server.close(resolve) : resolve())),

    /** Accepts messages without telling the client, until `releaseReplies`. */
    withholdReplies() {
      withheldReplies = [];
    },
    releaseReplies() {
      withheldReplies.forEach((sendReply) => sendReply());
      withheldReplies = null;
    },
  };

  function checkRecipient(_address, _session, sendReply) {
    if (!relay.isDeferring) return sendReply();
    relay.deferredCount += 1;
    sendReply(Object.assign(new Error('4.3.0 Try again later'), { responseCode: 451 }));
  }

  async function acceptMessage(stream, session, sendReply) {
    const recipient = session.envelope.rcptTo[0].address;
    const source = await readText(stream);
    relay.messages.push({ recipient, messageId: source.match(/^Message-ID:\s*(<.+>)/im)[1], source });
    if (!withheldReplies) return sendReply();
    relay.unconfirmedRecipients.add(recipient);
    withheldReplies.push(sendReply);
  }

  return relay;
}

module.exports = { createRelay };
