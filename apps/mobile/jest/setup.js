import { configure } from '@testing-library/react-native';

// Screens load lazily, and Babel compiles each one on its first use.
configure({ asyncUtilTimeout: 60_000 });

// The toast library uses React Native's deprecated SafeAreaView, which would warn in every test.
jest.mock('react-native/Libraries/Utilities/warnOnce');
