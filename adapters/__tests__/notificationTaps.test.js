import * as Notifications from 'expo-notifications';
import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const listener = jest.fn();
const removeSubscription = jest.fn();
let lastResponse;

function buildResponse(nightDate) {
  const request = { identifier: `reminder-${nightDate}`, content: { data: { nightDate } } };
  return { notification: { date: Date.parse(nightDate), request } };
}

/** The native module stores every tap as the last response, as well as emitting it. */
function emitTap(response) {
  lastResponse = response;
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  lastResponse = null;
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

it('delivers the data of each tap', () => {
  notifications.subscribeToTaps(listener);

  emitTap(buildResponse('2027-01-26'));
  emitTap(buildResponse('2027-01-27'));

  expect(listener.mock.calls).toEqual([
    [{ nightDate: '2027-01-26' }],
    [{ nightDate: '2027-01-27' }],
  ]);
});

it('delivers the tap that launched the app', () => {
  lastResponse = buildResponse('2027-01-27');

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ nightDate: '2027-01-27' }]]);
});

it('delivers the launch tap once when it also arrives as an event', () => {
  lastResponse = buildResponse('2027-01-27');
  notifications.subscribeToTaps(listener);

  emitTap(buildResponse('2027-01-27'));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the launch tap for a later subscriber', () => {
  lastResponse = buildResponse('2027-01-27');
  notifications.subscribeToTaps(jest.fn())();

  notifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('does not repeat an emitted tap for a later subscriber', () => {
  const unsubscribe = notifications.subscribeToTaps(jest.fn());
  emitTap(buildResponse('2027-01-27'));
  unsubscribe();

  notifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('removes the native subscription on unsubscribing', () => {
  notifications.subscribeToTaps(listener)();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
