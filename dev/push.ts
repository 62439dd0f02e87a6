/** The Socket.IO namespace that replaces a push vendor's connection to a device. */
export const PUSH_NAMESPACE = '/dev/push';

export interface PushEvents {
  push: (content: { title: string; body: string }) => void;
}
