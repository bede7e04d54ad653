import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import type { FileSource, IncomingSources, TextSource } from '../importDevices';
import { IncomingSourceQueue } from '../IncomingSourceQueue';

/** MainActivity rewrites text from Android's share sheet into this link. */
const SHARED_TEXT_PREFIX = 'cuelight://import?text=';

/** Implemented in modules/content-name, for Android only. */
interface ContentNameModule {
  getDisplayName(uri: string): Promise<string | null>;
}

async function resolveSource(
  url: string,
): Promise<FileSource | TextSource | null> {
  if (url.startsWith(SHARED_TEXT_PREFIX)) {
    const text = decodeURIComponent(url.slice(SHARED_TEXT_PREFIX.length));
    return { kind: 'text', text };
  }
  if (Platform.OS === 'ios' && url.startsWith('file://')) {
    const name = decodeURIComponent(url.slice(url.lastIndexOf('/') + 1));
    return { kind: 'file', uri: url, name };
  }
  // Android ignores file://, which would let another app name Cuelight's private files.
  if (Platform.OS === 'android' && url.startsWith('content://')) {
    const contentName = requireNativeModule<ContentNameModule>('ContentName');
    const name = await contentName.getDisplayName(url);
    return { kind: 'file', uri: url, name: name ?? '' };
  }
  return null;
}

export function createIncomingSources(): IncomingSources {
  const queue = new IncomingSourceQueue();
  const handleUrl = async (url: string | null | undefined): Promise<void> => {
    // A link with malformed percent-encoding is ignored.
    const source = url ? await resolveSource(url).catch(() => null) : null;
    if (source) {
      queue.enqueue(source);
    }
  };
  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return queue;
}
