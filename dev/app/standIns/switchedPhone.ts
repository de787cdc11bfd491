import { watchConnection, watchForeground } from '@rackmates/mobile/src/services/signals/deviceSignals';
import { createSignal, type Signal } from '@rackmates/mobile/src/services/signals/signal';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { switches, type Switches } from '../switches';

/** The browser's own signal, which the panel's switch can also turn off. */
function behindSwitch(name: keyof Switches, real: Signal): Signal {
  const read = () => switches.get()[name] && real.current();
  const signal = createSignal(read());
  switches.subscribe(() => signal.set(read()));
  real.subscribe(() => signal.set(read()));
  return signal;
}

export const switchedOnline = () => behindSwitch('network', watchConnection());

export const switchedForeground = () => behindSwitch('awake', watchForeground());

export const switchedHttp: AxiosAdapter = (config) =>
  switches.get().network
    ? getAdapter('xhr')(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
