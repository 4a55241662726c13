import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// @react-navigation/stack triggers this deprecation warning on import, once per test file.
const printWarning = console.warn;
console.warn = (...messages) => {
  if (!String(messages[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...messages);
  }
};
