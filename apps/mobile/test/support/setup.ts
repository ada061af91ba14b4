import { configure } from '@testing-library/react-native';

Object.assign(globalThis, globalThis.nodeGlobals);

// React reads the clock for each component that it renders, and the preset's jest.fn would record every call.
performance.now = Date.now;

// React captures a stack for each element that it creates. Jest raises the limit from this default to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive between the steps of a test, so React cannot expect every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// expo-router/testing-library replaces the first of these modules with the second.
jest.mock('react-native-reanimated', () => jest.requireActual('./reanimated-mock'));
jest.mock('react-native-reanimated/mock', () => jest.requireActual('./reanimated-mock'));

// Jest has no layout engine, so FlashList is told that it fills a phone screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => ({ ...screenLayout, height: 0 }),
    measureItemLayout: () => ({ ...screenLayout, height: 64 }),
  };
});
