/**
 * One file, because each would load the whole app again.
 * @jest-environment ./src/testing/wholeApp/environment.js
 */
import './phone/nativeModules';
import { format } from 'node:util';
import { useColorScheme } from 'react-native';
import { describeAcceptance } from './describeAcceptance';
import { describeRoutes } from './describeRoutes';
import { kill, system } from './phone';

const complaints = [];

beforeAll(() => {
  // The app runs by real timers and a real network, as on a phone, not in steps of `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
  }
});

afterEach(async () => {
  await kill();
  system.reset();
  jest.mocked(useColorScheme).mockReturnValue('light');
  expect(complaints.splice(0)).toEqual([]);
});

describe('acceptance', describeAcceptance);
describe('routes', describeRoutes);
