import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal and react-native-dropdown-picker use these two exports.
const LIBRARY_DEPRECATION =
  /^(InteractionManager|SafeAreaView) has been deprecated/;

const unexpectedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!LIBRARY_DEPRECATION.test(message)) {
    unexpectedMessages.push(message);
  }
}

// A test that expects a message replaces the method with jest.spyOn.
beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console.error or console.warn:\n${messages.join('\n\n')}`,
    );
  }
});
