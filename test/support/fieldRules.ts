import isPlainObject from 'lodash/isPlainObject';

/** No rule accepts this as the value of a field. */
const MISTYPED_VALUE = { unknownField: true };

interface DocumentCases {
  userId: string;
  path: string;
  /** A valid document. */
  fields: object;
  /** Changes to `fields` that the rules must deny. */
  invalid?: object[];
  /** Changes to `fields` that the rules must allow, as updates. */
  valid?: object[];
}

function mistypeEachField(fields: object) {
  return Object.keys(fields).map(name => ({ [name]: MISTYPED_VALUE }));
}

/** An unknown field, a client timestamp, and a wrong type in each field and each field of a map. */
function listMalformedChanges(fields: object) {
  const nestedChanges = Object.entries(fields)
    .filter(([, value]) => isPlainObject(value))
    .flatMap(([name, map]) =>
      mistypeEachField(map).map(change => ({ [name]: { ...map, ...change } })),
    );
  return [
    { unknownField: true },
    { updatedAt: new Date(0) },
    ...mistypeEachField({ isDeleted: false, ...fields }),
    ...nestedChanges,
  ];
}

/** Declares the tests of one document's field validation. `canWrite` comes from `setUpRules`. */
export function testFieldRules(
  canWrite,
  { userId, path, fields, invalid = [], valid = [] }: DocumentCases,
) {
  async function expectOutcomes(changes: object[], isAllowed: boolean) {
    for (const change of changes) {
      expect({
        change,
        isAllowed: await canWrite(userId, path, { ...fields, ...change }),
      }).toEqual({ change, isAllowed });
    }
  }

  test(`${path} accepts valid fields`, () =>
    expectOutcomes([{}, ...valid], true));

  test(`${path} denies each invalid field`, () =>
    expectOutcomes([...listMalformedChanges(fields), ...invalid], false));
}
