import { messageSchemas } from '../schemas/messages.js';
import { changeSchema, recordSchemas } from '../schemas/records.js';
import { accountRoutes } from './account.js';
import { healthRoutes } from './health.js';
import { signInRoutes } from './signIn.js';
import { syncRoutes } from './sync.js';

export async function routes(app, { mailer, signInCodeSecret }) {
  for (const schema of [...recordSchemas, changeSchema, ...messageSchemas]) {
    app.addSchema(schema);
  }
  app.decorateRequest('session', null);

  app.register(signInRoutes, { mailer, signInCodeSecret });
  app.register(syncRoutes);
  app.register(accountRoutes);
  app.register(healthRoutes);
}
