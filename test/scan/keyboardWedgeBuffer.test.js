import fc from 'fast-check';
import { createKeyboardWedgeBuffer } from '../../src/utils/keyboardWedgeBuffer';

const FIRST_LABEL = 'HD110000001';
const SECOND_LABEL = 'HD110000002';

// Models the native input, which applies a clear only if `isClearApplied()`.
function createInput({ isClearApplied = () => true } = {}) {
  const reads = [];
  let inputText = '';
  const buffer = createKeyboardWedgeBuffer({
    onRead: text => reads.push(text),
    clearInput() {
      inputText = isClearApplied() ? '' : inputText;
    },
  });

  function typeKeys(keys) {
    for (const key of keys) {
      if (key === '\r' || key === '\n') {
        buffer.handleSubmit(inputText);
      } else {
        inputText += key;
        buffer.handleChange(inputText);
      }
    }
  }

  return { buffer, reads, typeKeys };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['applied', true],
  ['ignored', false],
])('when every clear is %s', (_, isApplied) => {
  const options = { isClearApplied: () => isApplied };

  test.each([
    ['Enter', '\n'],
    ['Tab', '\t'],
    ['CR+LF', '\r\n'],
    ['Tab and Enter', '\t\n'],
  ])('emits one read per label terminated by %s', (__, terminator) => {
    const { reads, typeKeys } = createInput(options);
    typeKeys(FIRST_LABEL + terminator + SECOND_LABEL + terminator);
    expect(reads).toEqual([FIRST_LABEL, SECOND_LABEL]);
  });

  test('emits both reads of the same label', () => {
    const { reads, typeKeys } = createInput(options);
    typeKeys(`${FIRST_LABEL}\n${FIRST_LABEL}\n`);
    expect(reads).toEqual([FIRST_LABEL, FIRST_LABEL]);
  });

  test('emits a complete label after a partial read of it', () => {
    const { reads, typeKeys } = createInput(options);
    typeKeys(`HD110\n${FIRST_LABEL}\n`);
    expect(reads).toEqual(['HD110', FIRST_LABEL]);
  });

  test('does not repeat a read when Enter follows the timeout', () => {
    const { reads, typeKeys } = createInput(options);
    typeKeys(FIRST_LABEL);
    jest.advanceTimersByTime(500);
    typeKeys('\n');
    expect(reads).toEqual([FIRST_LABEL]);
  });
});

test('ends a read 500 ms after its last key', () => {
  const { reads, typeKeys } = createInput();
  typeKeys('HD110');
  jest.advanceTimersByTime(499);
  typeKeys('000001');
  jest.advanceTimersByTime(499);
  expect(reads).toEqual([]);

  jest.advanceTimersByTime(1);
  expect(reads).toEqual([FIRST_LABEL]);
});

test('emits both reads of a label that arrives in one change event', () => {
  const { buffer, reads } = createInput();
  for (const label of [FIRST_LABEL, FIRST_LABEL]) {
    buffer.handleChange(label);
    buffer.handleSubmit(label);
  }
  expect(reads).toEqual([FIRST_LABEL, FIRST_LABEL]);
});

test('splits a change event that contains several terminated labels', () => {
  const { buffer, reads } = createInput();
  buffer.handleChange(`${FIRST_LABEL}\r\n${SECOND_LABEL}\t`);
  expect(reads).toEqual([FIRST_LABEL, SECOND_LABEL]);
});

test('emits exactly the typed labels, whichever clears are ignored', () => {
  const scannerReads = fc.array(
    fc.record({
      label: fc.stringMatching(/^[AB]{1,4}$/),
      terminator: fc.constantFrom('\n', '\r\n', '\t', ''),
    }),
  );
  const property = fc.property(
    scannerReads,
    fc.infiniteStream(fc.boolean()),
    (typedReads, clearResults) => {
      const { reads, typeKeys } = createInput({
        isClearApplied: () => clearResults.next().value,
      });
      for (const { label, terminator } of typedReads) {
        typeKeys(label + terminator);
        jest.advanceTimersByTime(terminator ? 0 : 500);
      }
      expect(reads).toEqual(typedReads.map(({ label }) => label));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
