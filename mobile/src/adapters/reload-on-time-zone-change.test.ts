import { reloadAppAsync } from 'expo';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { reloadOnTimeZoneChange } from './reload-on-time-zone-change';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it.each([
  ['Asia/Tokyo', 0],
  ['America/Los_Angeles', 1],
])(
  'after a launch in Asia/Tokyo, a return to the foreground in %s reloads %i times',
  (timeZone, expectedCount) => {
    const device = createFakeDevice();
    reloadOnTimeZoneChange(device);

    device.getTimeZone = () => timeZone;
    device.enterForeground();

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
