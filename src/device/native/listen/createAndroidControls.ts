import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import { requireNativeModule, type NativeModule } from 'expo';
import escape from 'lodash/escape';
import once from 'lodash/once';
import type {
  MediaCommand,
  MediaSession,
  NowPlaying,
} from '../../listenDevices';
import {
  registerForegroundService,
  stopForegroundService,
} from '../foregroundService';

type AudioRouteModule = InstanceType<
  typeof NativeModule<{ onBecomingNoisy(): void }>
>;

const NOTIFICATION_ID = 'listen';
/** A paused scene gives up its foreground service after this long, to save the battery. */
const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

const ACTION_TITLES: Record<MediaCommand, string> = {
  back: 'Back',
  play: 'Play',
  pause: 'Pause',
  skip: 'Skip',
};

function isMediaCommand(actionId: string): actionId is MediaCommand {
  return actionId in ACTION_TITLES;
}

async function showNotification({
  title,
  subtitle,
  isPlaying,
}: NowPlaying): Promise<void> {
  // Lock screens hide a channel of low importance. This one has no sound.
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: 'Listen controls',
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  });
  const commands = ['back', isPlaying ? 'pause' : 'play', 'skip'] as const;
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    // Notifee renders both as HTML.
    title: escape(title),
    body: escape(subtitle),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Also while paused: Android 12 cannot start the service again from the background.
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      actions: commands.map(id => ({
        title: ACTION_TITLES[id],
        pressAction: { id },
      })),
    },
  });
}

/** A foreground service with buttons. Notifee requires its handlers to be registered at start-up. */
export function createAndroidControls(
  onCommand: (command: MediaCommand) => void,
): MediaSession {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastChange = Promise.resolve();
  const requestPermission = once(() => notifee.requestPermission());

  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    const actionId = detail.pressAction?.id ?? '';
    if (
      type === EventType.ACTION_PRESS &&
      detail.notification?.id === NOTIFICATION_ID &&
      isMediaCommand(actionId)
    ) {
      onCommand(actionId);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  registerForegroundService();
  requireNativeModule<AudioRouteModule>('AudioRoute').addListener(
    'onBecomingNoisy',
    () => onCommand('pause'),
  );

  const enqueueChange = (change: () => Promise<void>): void => {
    clearTimeout(idleTimer);
    // Without the service, playback still continues while the app is open.
    lastChange = lastChange.then(change).catch(() => undefined);
  };
  const close = (): void => enqueueChange(stopForegroundService);

  return {
    close,
    update(nowPlaying) {
      enqueueChange(async () => {
        // If the user declines, the service runs without its buttons.
        await requestPermission();
        await showNotification(nowPlaying);
      });
      if (!nowPlaying.isPlaying) {
        idleTimer = setTimeout(close, IDLE_TIMEOUT_MS);
      }
    },
  };
}
