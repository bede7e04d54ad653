import { readFileSync } from 'node:fs';
import { USER_REFERENCES } from '../../../functions/src/deletion/userReferences';

// The emulator runs a query without its index, and production does not.
const { fieldOverrides } = JSON.parse(
  readFileSync('firestore.indexes.json', 'utf8'),
);

test('no field is configured twice, since one would replace the other', () => {
  const paths = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  expect(paths).toEqual([...new Set(paths)]);
});

test.each(USER_REFERENCES.filter(({ isGroup }) => isGroup))(
  'account deletion has a collection-group index on $field in $collection',
  ({ collection, field }) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup: collection,
      fieldPath: field,
      indexes: expect.arrayContaining([
        expect.objectContaining({ queryScope: 'COLLECTION_GROUP' }),
      ]),
    });
  },
);
