import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

// expo-router's mock of Reanimated lacks hooks that the real library provides under Jest.
jest.dontMock('react-native-reanimated');

configure({ asyncUtilTimeout: 3000 });
