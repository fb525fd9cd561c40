import fc from 'fast-check';

const REAL_IDS = [
  '{client}',
  '{visit}',
  '{practitioner}',
  '{service}',
  '{template}',
  '{audio}',
];

// prettier-ignore
const TEXTS_BY_FORMAT = {
  uuid: REAL_IDS,
  date: ['1900-01-01', '2099-12-31', '2028-02-29', '2027-03-14', '2027-02-30', '0000-01-01'],
  'date-time': [
    '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59',
    '2027-03-14T07:00:00Z', '2027-11-07T05:30:00Z', '2027-02-30T10:00:00Z',
  ],
};

// prettier-ignore
const TEXTS = [
  'a\0b', '👩🏽‍⚕️', 'half an emoji \ud83d', '\u202eمرحبا', '%_\\', "'; --", '<b>a<script>', 'a\r\nb',
  '0', '0.01', '999.99', '99.999', '9999999.99', '00:00', '24:00', 'true',
  'é@bücher.example', '+1 416 555 0142',
];

const NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308];

const DEEPLY_NESTED = JSON.parse('['.repeat(500) + ']'.repeat(500));
const MISFITS = [
  undefined,
  null,
  '',
  true,
  [],
  {},
  DEEPLY_NESTED,
  ...TEXTS,
  ...NUMBERS,
];

/** Mostly of the schema's own shape, so that it gets past validation. */
function valueFor(schema) {
  return fc.oneof(
    { weight: 5, arbitrary: valueShapedLike(schema) },
    { weight: 1, arbitrary: fc.constantFrom(...MISFITS) },
  );
}

function valueShapedLike(schema) {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(valueShapedLike));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'string':
      return textFor(schema);
    case 'integer':
      return fc.constantFrom(schema.minimum, schema.maximum, 2);
    case 'number':
      return fc.constantFrom(...NUMBERS);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(valueFor(schema.items), { minLength: 1, maxLength: 3 });
    case 'object':
      return objectFor(schema);
    default:
      return fc.constant(null);
  }
}

function textFor({ format, maxLength = 10 }) {
  if (format) {
    return fc.constantFrom(...TEXTS_BY_FORMAT[format]);
  }
  return fc.oneof(
    fc.constantFrom(...TEXTS, '한'.repeat(maxLength)),
    fc.string({ unit: 'binary', maxLength: Math.floor(maxLength / 2) }),
  );
}

function objectFor({ properties, propertyNames, additionalProperties }) {
  if (!properties) {
    return fc.dictionary(
      textFor(propertyNames),
      valueFor(additionalProperties),
    );
  }
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    valueFor(schema),
  ]);
  return fc.record(Object.fromEntries(fields));
}

/** Versions of a good `value` in which one part, at any depth, is generated. */
function variationsOf(value, { anyOf, ...plain }) {
  const schema = anyOf?.[0] ?? plain;
  if (Array.isArray(value)) {
    return variationsOf(value[0], schema.items).map(first => [
      first,
      ...value.slice(1),
    ]);
  }
  if (!value || !schema.properties) {
    return valueFor({ anyOf, ...plain });
  }
  return fc.oneof(
    ...Object.entries(schema.properties).map(([name, field]) =>
      fc
        .oneof(valueFor(field), variationsOf(value[name], field))
        .map(part => ({ ...value, [name]: part })),
    ),
  );
}

function inUrl(value) {
  return REAL_IDS.includes(value)
    ? value
    : encodeURIComponent(String(value).toWellFormed());
}

function withParameter(url, template, { name, in: place }, value) {
  const [path, query = ''] = url.split('?');
  if (place === 'path') {
    const position = template.split('/').indexOf(`{${name}}`);
    return `${path.split('/').with(position, inUrl(value)).join('/')}?${query}`;
  }
  const others = query.split('&').filter(pair => !pair.startsWith(`${name}=`));
  return `${path}?${[...others, `${name}=${inUrl(value)}`].join('&')}`;
}

/** Versions of a good request, each with one input generated from its OpenAPI `operation`. */
export function requestsLike(request, { path, parameters, body }) {
  const withOtherUrls = parameters.map(parameter =>
    valueFor(parameter.schema).map(value => ({
      ...request,
      url: withParameter(request.url, path, parameter, value),
    })),
  );
  if (!body) {
    return fc.oneof(...withOtherUrls);
  }
  const withOtherBody = variationsOf(request.body, body).map(other => ({
    ...request,
    body: other,
  }));
  return fc.oneof({ weight: 8, arbitrary: withOtherBody }, ...withOtherUrls);
}
