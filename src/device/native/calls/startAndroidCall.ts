import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Unsubscribe } from '../../../types/clock';
import { stopForegroundService } from '../foregroundService';

const NOTIFICATION_ID = 'call';
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

/** In the background, Android mutes the microphone and stops timers unless a foreground service runs. */
export async function startAndroidCall(): Promise<Unsubscribe> {
  if (Number(Platform.Version) >= BLUETOOTH_PERMISSION_API_LEVEL) {
    // A refusal only excludes Bluetooth headsets.
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: 'Ongoing call',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: 'In a call with your troupe',
    body: 'Tap to return to it.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      ongoing: true,
      autoCancel: false,
      pressAction: { id: 'default' },
    },
  });
  return () => void stopForegroundService();
}
