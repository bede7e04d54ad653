export function IncomingCallListener(): null {
  return null;
}
