import closeWithGrace from 'close-with-grace';

/** On a signal or an uncaught error, finishes the requests in flight and exits the process. */
export async function listenUntilShutdown(app, config) {
  // close() ends only idle connections; a busy one would stay open until its keep-alive timeout.
  app.addHook('onSend', async (request, reply) => {
    if (closeWithGrace.closing) reply.header('connection', 'close');
  });
  closeWithGrace({ logger: app.log }, async ({ err, signal }) => {
    if (err) {
      app.log.fatal({ err }, 'Shutting down after an uncaught error');
    } else {
      app.log.info({ signal }, 'Shutting down');
    }
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}
