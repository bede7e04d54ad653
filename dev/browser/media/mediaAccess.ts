export function stopStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach(track => track.stop());
}

export async function isPermissionGranted(
  name: PermissionName,
): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** A browser prompts only when a device is opened. Resolves to whether it opened. */
export async function requestMediaAccess(
  constraints: MediaStreamConstraints,
): Promise<boolean> {
  const stream = await navigator.mediaDevices
    .getUserMedia(constraints)
    .catch(() => null);
  stopStream(stream);
  return stream !== null;
}
