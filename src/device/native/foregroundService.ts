import notifee from '@notifee/react-native';

let endServiceTask: (() => void) | undefined;

/** Notifee has one Android service, which Listen and calls share. Register it at start-up. */
export function registerForegroundService(): void {
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endServiceTask = resolve;
      }),
  );
}

export async function stopForegroundService(): Promise<void> {
  await notifee.stopForegroundService();
  endServiceTask?.();
}
