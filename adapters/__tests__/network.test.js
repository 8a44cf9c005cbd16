import { setImmediate as flushPromises } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '../network';

jest.mock('expo-network');

const listener = jest.fn();
const removeSubscription = jest.fn();
const emitState = (state) => addNetworkStateListener.mock.lastCall[0](state);

beforeEach(() => {
  jest.resetAllMocks();
  addNetworkStateListener.mockReturnValue({ remove: removeSubscription });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

it.each([
  [true, true],
  [false, false],
  [undefined, true],
])('reports an initial isConnected of %p as %p', async (isConnected, expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected });

  network.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports online when the initial state cannot be read', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

  network.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports a change', async () => {
  network.subscribe(listener);
  await flushPromises();

  emitState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('discards an initial state that arrives after a change', async () => {
  network.subscribe(listener);

  emitState({ isConnected: false });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('discards an initial state that arrives after unsubscribing', async () => {
  network.subscribe(listener)();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('removes the native subscription on unsubscribing', () => {
  network.subscribe(listener)();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
