// The patterns exclude values that pass Ajv's formats and fail or change in PostgreSQL:
// year 0000, leap seconds, `urn:uuid:` prefixes and uppercase ids.
const DATE_PATTERN = '(?!0000)\\d{4}-\\d{2}-\\d{2}';
const CLOCK_TIME_PATTERN = '([01]\\d|2[0-3]):[0-5]\\d';

export const booleanField = { type: 'boolean' };

export const uuidField = {
  type: 'string',
  format: 'uuid',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
};

export const dateField = { type: 'string', format: 'date', pattern: `^${DATE_PATTERN}$` };

export const clockTimeField = { type: 'string', pattern: `^${CLOCK_TIME_PATTERN}$` };

export const timestampField = {
  type: 'string',
  format: 'date-time',
  pattern: `^${DATE_PATTERN}T${CLOCK_TIME_PATTERN}:[0-5]\\d\\.\\d{3}Z$`,
};

/** Lengths count code points. */
export function defineText(minLength, maxLength) {
  return { type: 'string', minLength, maxLength };
}

export function defineInteger(minimum, maximum) {
  return { type: 'integer', minimum, maximum };
}

export function defineEnum(...values) {
  return { type: 'string', enum: values };
}

export function allowNull(field) {
  return {
    ...field,
    type: [field.type, 'null'],
    ...(field.enum && { enum: [...field.enum, null] }),
  };
}

/** Every property is required and no other is allowed. $id names the OpenAPI component. */
export function defineObject($id, properties) {
  return {
    $id,
    type: 'object',
    required: Object.keys(properties),
    additionalProperties: false,
    properties,
  };
}

export function getReference(schema) {
  return { $ref: `${schema.$id}#` };
}
