import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewfinderHandle } from '../../device/tapeDevices';
import { useAudioUsage } from '../../hooks/audio/useAudioUsage';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { useDevices } from '../../hooks/useServices';
import { Button, StatusView } from '../ui';
import { FramingGuide } from './FramingGuide';

export function CameraPreview({
  tape: { preferences, details, state, setViewfinder },
}: {
  tape: SelfTape;
}): ReactElement | null {
  const { Viewfinder, audioMode } = useDevices();
  const { facing, quality, hasFramingGuide } = preferences.value;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'waiting' | 'open' | 'failed'>(
    'waiting',
  );

  // On iOS, a camera that mounts before the audio mode is set records without sound.
  useAudioUsage('recording');
  useEffect(() => {
    void audioMode.waitUntilApplied().then(() => setStatus('open'));
  }, [audioMode]);
  useEffect(() => () => setViewfinder(null), [setViewfinder, status]);

  if (status === 'waiting') {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      {status === 'failed' ? (
        <StatusView
          icon={VideoOff}
          tone="warning"
          title="The camera didn't start"
          message="Close any other app that is using it."
        >
          <Button label="Try again" onPress={() => setStatus('open')} />
        </StatusView>
      ) : (
        <>
          <Viewfinder
            ref={viewfinderRef}
            facing={facing}
            quality={quality}
            isPortrait={details.isPortrait}
            onReady={() => setViewfinder(viewfinderRef.current)}
            onError={() => setStatus('failed')}
          />
          {hasFramingGuide && state.phase !== 'recording' && (
            <FramingGuide isPortrait={details.isPortrait} />
          )}
        </>
      )}
    </View>
  );
}
