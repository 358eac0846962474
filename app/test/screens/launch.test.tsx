import {gps} from '../support/location';

// On a phone, a module that the app imports runs only once it is used. So none may be counted on.
jest.mock('../../App', () => ({App: () => null}));

test('the entry file alone defines both background tasks and WebRTC’s globals', () => {
  const {AppRegistry, Platform} = require('react-native');
  Platform.OS = 'android';
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../../index');

  expect(registerTask).toHaveBeenCalledWith(
    'staffroom.standby',
    expect.any(Function),
  );
  expect([...gps.tasks.keys()]).toEqual(['staffroom.location']);
  expect(navigator.mediaDevices.getUserMedia).toBeDefined();
});
