/* global jest */

// jest-expo's mock of this library lacks its Android function.
jest.mock('expo-haptics');

// Jest loads the CommonJS build of Swipeable, whose callbacks the worklet plugin does not
// recognize. Metro loads its source, where the warning does not apply.
const logError = console.error;
console.error = (...values) => {
  const isSwipeableWarning = String(values[0]).includes('callbacks in the gesture are worklets');
  if (!isSwipeableWarning) logError(...values);
};
