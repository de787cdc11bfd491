import { createEmitterRealtime } from '@rackmates/dev/app/standIns/emitterRealtime';
import { standInServices } from '@rackmates/dev/app/standInServices';
import { App } from '@rackmates/mobile/src/App';
import { DeviceDatePicker } from '@rackmates/mobile/src/services/datePicker/DeviceDatePicker';
import { createSignal } from '@rackmates/mobile/src/services/signals/signal';
import { saveSession } from '@rackmates/mobile/src/storage/savedSession';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createMemoryKeyValue } from '../support/memoryKeyValue';

configure({ asyncUtilTimeout: 20_000 });

/** The whole app on a new phone, talking to the server through this adapter. */
export async function renderApp(
  { adapter, apiUrl = 'https://rackmates.invalid' },
  lifter = null,
  serviceOverrides = {},
) {
  const keychain = createMemoryKeyValue();
  const secrets = { read: keychain.getItem, write: keychain.setItem, erase: keychain.removeItem };
  if (lifter) await saveSession(secrets, lifter);
  const { realtime, emit } = createEmitterRealtime();
  const services = {
    ...standInServices,
    apiUrl,
    http: adapter,
    realtime,
    now: Date.now,
    newId: randomUUID,
    keyValue: createMemoryKeyValue(),
    secrets,
    online: createSignal(true),
    foreground: createSignal(true),
    DatePicker: DeviceDatePicker,
    ...serviceOverrides,
  };
  // The sync engine and queries update state outside `act`, which React would otherwise warn about.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} />);
  return { emit };
}

export async function press(...names) {
  for (const name of names) {
    const [control] = await screen.findAllByLabelText(name);
    await act(async () => fireEvent.press(control));
  }
}

export const type = async (name, text) => fireEvent.changeText(await screen.findByLabelText(name), text);
