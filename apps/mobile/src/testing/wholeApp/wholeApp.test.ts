/**
 * One file, because each would load the whole app again.
 * @jest-environment ./src/testing/wholeApp/environment.js
 */
import './phone/nativeModules';
import { format } from 'node:util';
import { Platform, useColorScheme } from 'react-native';
import { describeAcceptance } from './describeAcceptance';
import { describeBack } from './describeBack';
import { describeRoutes } from './describeRoutes';
import { describeScreens } from './describeScreens';
import { describeSystem } from './describeSystem';
import { kill, phone, setDisplay, system } from './phone';

const complaints = [];

beforeAll(() => {
  // The app runs by real timers and a real network, as on a phone, not in steps of `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
  }
});

beforeEach(() => {
  system.reset();
  setDisplay(phone);
  jest.mocked(useColorScheme).mockReturnValue('light');
});

afterEach(async () => {
  await kill();
  expect(complaints.splice(0)).toEqual([]);
});

describe('acceptance', describeAcceptance);
describe('routes', describeRoutes);
describe('screens', describeScreens);
describe('with the system', describeSystem);
if (Platform.OS === 'android') describe("Android's Back", describeBack);
