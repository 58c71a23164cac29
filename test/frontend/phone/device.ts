import { MemoryServer } from '../../memory-server';

type Permission = 'granted' | 'denied' | 'blocked';

const newDevice = () => ({
  server: new MemoryServer(),
  /** What outlives the app's process. */
  disk: {
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
  },
  launchLink: null as string | null,
  camera: 'granted' as Permission,
  location: 'granted' as Permission,
  permissionPrompts: 0,
  /** With this set, a photo is handed over only as Android's pending result. */
  isKilledBehindCamera: false,
  pendingPhoto: null as object | null,
  /** The payment page, while it is open. */
  browser: null as { url: string; close: (link?: string) => void } | null,
  closeDateDialog: null as ((answer: object) => void) | null,
  crashReports: [] as { message: string; frames: { file: string }[] }[],
  onUnhandledRejection: null as ((id: number, reason: unknown) => void) | null,
});

/** The phone beneath the native modules. A test sets it up, and reads what the app did to it. */
export const device = newDevice();

export const resetDevice = () => Object.assign(device, newDevice());
