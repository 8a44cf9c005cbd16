/** An expected failure whose message and recordId are safe to send to the client. */
export class HttpError extends Error {
  constructor(statusCode, message, { recordId, cause } = {}) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.recordId = recordId;
  }
}

export function handleError(error, request, reply) {
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  if (!isClientError) {
    request.log.error({ err: error.cause ?? error }, 'Request failed');
  }
  if (isClientError || error instanceof HttpError) {
    return reply.code(error.statusCode).send({ message: error.message, recordId: error.recordId });
  }
  return reply.code(500).send({ message: 'Internal server error' });
}

/** Fastify's default handler logs the URL, which can contain personal data. */
export function handleNotFound(request, reply) {
  return reply.code(404).send({ message: 'Route not found' });
}
