import { PAGE_SIZE } from '../db/records.js';
import {
  allowNull,
  booleanField,
  defineEnum,
  defineObject,
  getReference,
  timestampField,
  uuidField,
} from './fields.js';
import { changeSchema, profileSchema } from './records.js';

const emailField = {
  type: 'string',
  format: 'email',
  maxLength: 254,
  description: 'Trimmed and lowercased before validation.',
};

const changesField = { type: 'array', maxItems: PAGE_SIZE, items: getReference(changeSchema) };

export const messageSchemas = [
  defineObject('SignInCodeRequest', { email: emailField }),
  defineObject('VerifyRequest', {
    email: emailField,
    code: {
      type: 'string',
      pattern: '^\\d{6}$',
      description: 'Whitespace is removed before validation.',
    },
  }),
  defineObject('VerifyResponse', {
    token: { type: 'string' },
    accountId: uuidField,
    profiles: { type: 'array', items: getReference(profileSchema) },
  }),
  defineObject('SyncRequest', {
    since: {
      ...allowNull(timestampField),
      description: 'serverTime of the previous response, or null on the first sync.',
    },
    changes: changesField,
  }),
  defineObject('SyncResponse', {
    changes: changesField,
    serverTime: allowNull(timestampField),
    hasMore: booleanField,
  }),
  defineObject('HealthResponse', { status: defineEnum('ok') }),
  {
    ...defineObject('ErrorResponse', {
      message: { type: 'string' },
      recordId: { type: 'string', description: 'id of the change that failed validation.' },
    }),
    required: ['message'],
  },
];

export function describeError(description) {
  return { description, $ref: 'ErrorResponse#' };
}

export function describeEmptyResponse(description) {
  return { description, type: 'null' };
}
