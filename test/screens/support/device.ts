import { EventEmitter } from 'node:events';

/** After `denied` the system still shows its prompt; after `blocked` it does not. */
type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';
type PermissionName = 'camera' | 'location' | 'notifications' | 'calendar';

function createDeviceState() {
  return {
    permissions: {} as Partial<Record<PermissionName, PermissionState>>,
    /** The state of a permission after the user has answered its prompt. */
    promptAnswer: 'granted' as PermissionState,
    shownPrompts: [] as PermissionName[],
    /** The file that a camera, gallery or document picker returns. Null means that the user cancels. */
    pickedAsset: null,
    isOnline: true,
    latencyMs: 0,
    secureStore: new Map(),
    scheduledNotifications: new Map(),
    tappedNotification: null,
    /** Emits the `change` event of `AppState` and the `url` event of expo-linking. */
    events: new EventEmitter(),
  };
}

/** The state behind the mocked native modules. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export async function getPermission(name: PermissionName) {
  const state = device.permissions[name] ?? 'undetermined';
  return {
    status: state === 'blocked' ? 'denied' : state,
    granted: state === 'granted',
    canAskAgain: state !== 'blocked',
  };
}

export async function requestPermission(name: PermissionName) {
  const { granted, canAskAgain } = await getPermission(name);
  if (!granted && canAskAgain) {
    device.shownPrompts.push(name);
    device.permissions[name] = device.promptAnswer;
  }
  return getPermission(name);
}
