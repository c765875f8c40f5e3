import { api } from '@market/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settleSampleTown } from '../../scripts/demo/sample-town';
import { valueFor } from '../test/arbitrary-input';
import { PASSWORD, plainPhoto } from '../test/client';
import { fixedDrafts } from '../test/fixed-drafts';
import { useTestApp } from '../test/test-app';
import { queryRows } from './platform/db/database';

const REQUESTS_EACH = Number(process.env.REQUESTS_EACH ?? 12);
const town = useTestApp({ standIns: [fixedDrafts] });

// Where an id in a path or a field points, by a word in its name. The first match wins.
const TABLES = {
  entr: 'grow_entries',
  'grow-log': 'grow_logs',
  decision: 'decisions',
  reason: 'stock_reasons',
  case: 'cases',
  report: 'reports',
  spot: 'spots',
  basket: 'baskets',
  drop: 'drops',
  draft: 'drafts',
  order: 'orders',
  listing: 'listings',
  claim: 'claims',
  thread: 'threads',
  ledger: 'ledger_entries',
  market: 'markets',
  update: 'notices',
  user: 'users',
  people: 'users',
  target: 'listings',
  key: 'media',
  photo: 'media',
};
const ORDER = ['POST', 'GET', 'PUT', 'PATCH', 'DELETE'];
const ENDS_THE_SESSION = ['signOut', 'deleteMe'];

async function realIds() {
  const ids = {};
  for (const [word, table] of Object.entries(TABLES)) {
    const rows = await queryRows(
      town.db,
      sql`select ${sql.identifier(table === 'media' ? 'key' : 'id')} as id from ${sql.identifier(table)} limit 8`,
    );
    ids[word] = rows.map(({ id }) => id);
  }
  return (name) => [
    ...(ids[Object.keys(TABLES).find((word) => name.toLowerCase().includes(word))] ?? []),
    crypto.randomUUID(),
  ];
}

function requestsFor(path, { parameters = [], requestBody }, idsFor, photo) {
  const valuesIn = (place) => {
    const declared = parameters.filter((parameter) => parameter.in === place);
    const fields = declared.map(({ name, schema }) => [
      name,
      valueFor(schema, name === 'id' ? path : name, idsFor).map(
        (value) => String(JSON.stringify(value)).replace(/^"|"$/g, '').replace('\\u0000', '\0') || 'x',
      ),
    ]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: declared.filter(({ required }) => required).map(({ name }) => name),
    });
  };
  const { 'application/json': json, 'multipart/form-data': upload } = requestBody?.content ?? {};
  return fc.record({
    params: valuesIn('path'),
    query: valuesIn('query'),
    ...(json && { body: valueFor(json.schema, '', idsFor) }),
    ...(upload && {
      form: valueFor(upload.schema, '', idsFor).map((fields) => ({ ...fields, file: 'text' })),
      file: fc.oneof(
        fc.nat(photo.length).map((length) => photo.subarray(0, length)),
        fc.constant(photo),
        fc.uint8Array(),
      ),
    }),
  });
}

test('requests made from the OpenAPI document, valid or not, draw no 500', { timeout: 600_000 }, async () => {
  const moderator = await town.moderator();
  const { garden, buyer } = await settleSampleTown(town.address, PASSWORD, moderator);
  await garden.call(api.draftFromPhoto, {
    body: {
      photoKey: await garden.call(api.uploadPhoto, { file: await plainPhoto() }).then(({ key }) => key),
    },
  });
  const [idsFor, photo] = [await realIds(), await plainPhoto()];

  const { paths } = await (await fetch(`${town.address}/api/openapi.json`)).json();
  // Staff go last, since they may suspend the others.
  const turnOf = ({ operationId }) =>
    ORDER.indexOf(api[operationId].method) +
    (api[operationId].access === 'staff' ? 10 : 0) +
    (ENDS_THE_SESSION.includes(operationId) ? 20 : 0);
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.values(methods).map((operation) => ({ path, ...operation })),
  );

  const failures = [];
  const statuses = [];
  for (const operation of operations.sort((a, b) => turnOf(a) - turnOf(b))) {
    const endpoint = api[operation.operationId];
    for (const [turn, input] of fc
      .sample(requestsFor(operation.path, operation, idsFor, photo), REQUESTS_EACH)
      .entries()) {
      const { status } = await (
        endpoint.access === 'staff' ? moderator : [garden, garden, buyer][turn % 3]
      ).attempt(endpoint, input);
      statuses.push(status);
      if (status === 500) failures.push(`${operation.operationId} ${JSON.stringify(input).slice(0, 300)}`);
    }
  }
  expect(failures).toEqual([]);
  expect(statuses.filter((status) => status < 300).length / statuses.length).toBeGreaterThan(0.25);
});
