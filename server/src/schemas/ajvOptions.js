const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

const maxGraphemesKeyword = {
  keyword: 'x-maxGraphemes',
  type: 'string',
  schemaType: 'number',
  errors: false,
  error: { message: ({ schema }) => `must NOT have more than ${schema} grapheme clusters` },
  validate: (maxCount, text) => [...graphemeSegmenter.segment(text)].length <= maxCount,
};

/** Fastify's defaults would turn null into 0 and drop unknown fields, altering a backup silently. */
export const ajvOptions = {
  customOptions: {
    coerceTypes: false,
    removeAdditional: false,
    useDefaults: false,
    discriminator: true,
    keywords: [maxGraphemesKeyword],
  },
};
