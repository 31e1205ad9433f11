import { readdirSync, readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import * as serverQueries from '../../server/data/queries';
import { db } from './backend';
import { phoneQueries } from './phoneQueries';

// The emulator answers any query, so this applies Firestore's index rules to each one's wire form.

const modeOf = ({ arrayConfig, order }) => arrayConfig ?? order;
const keyOf = (fields) => fields.map((it) => `${it.fieldPath} ${modeOf(it)}`).join();

function hasSingleIndex(collectionGroup, field) {
  const overrideOf = (path) =>
    fieldOverrides.find((it) => it.collectionGroup === collectionGroup && it.fieldPath === path);
  const override = overrideOf(field.fieldPath) ?? overrideOf('*');
  return !override || override.indexes.some((index) => modeOf(index) === modeOf(field));
}

function hasIndex(query) {
  const { from, where, orderBy = [] } = query.toProto().structuredQuery;
  const [{ collectionId }] = from;
  const matched = [];
  const sorted = new Map();
  for (const { fieldFilter } of where?.compositeFilter?.filters ?? (where ? [where] : [])) {
    const { field, op } = fieldFilter;
    if (op === 'ARRAY_CONTAINS') matched.push({ ...field, arrayConfig: 'CONTAINS' });
    else if (op === 'EQUAL') matched.push({ ...field, order: 'ASCENDING' });
    else sorted.set(field.fieldPath, { ...field, order: 'ASCENDING' });
  }
  for (const { field, direction } of orderBy)
    sorted.set(field.fieldPath, { ...field, order: direction });

  const fields = [...matched, ...sorted.values()];
  return sorted.size === 0 || fields.length === 1
    ? fields.every((field) => hasSingleIndex(collectionId, field))
    : indexes.some(
        (it) => it.collectionGroup === collectionId && keyOf(it.fields) === keyOf(fields),
      );
}

test.each(Object.entries(serverQueries))("the server's %s has its index", (_, queryOf) => {
  expect(hasIndex(queryOf(db, 'value', 'value'))).toBe(true);
});

test("each of the phone's listeners has its index", () => {
  expect(phoneQueries(db, 'ada', Timestamp.now()).map(hasIndex)).toEqual(Array(7).fill(true));
});

test('a query without an index is noticed', () => {
  expect(hasIndex(serverQueries.purchasesBy(db, 'ada').orderBy('recordedAt'))).toBe(false);
  expect(hasIndex(db.collection('statuses').where('partnerId', '==', 'ada'))).toBe(false);
});

test('the server builds queries in one file only', () => {
  const building = readdirSync('server', { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .filter((file) =>
      /\.(where|orderBy|collectionGroup)\(/.test(readFileSync(`server/${file}`, 'utf8')),
    );
  expect(building).toEqual(['data/queries.ts']);
});
