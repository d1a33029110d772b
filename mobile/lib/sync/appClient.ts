// The app's one client, on the device's own storage, network and clock.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrl } from '../api/serverUrl';
import { vault } from '../session/vault';
import { authorizedSocket } from './authorizedSocket';
import { createClient } from './client';
import { newId } from './newId';
import type { Clock } from './ports';

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const client = createClient({
  serverUrl,
  storage: AsyncStorage,
  vault,
  newId,
  random: Math.random,
  fetch: (url, init) => fetch(url, init),
  clock: deviceClock,
  openSocket(url, token, listener) {
    const socket = authorizedSocket(url, token);
    socket.onmessage = ({ data }) => listener.onMessage(data);
    socket.onclose = () => listener.onClose();
    return socket;
  },
});
