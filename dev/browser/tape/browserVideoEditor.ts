import {
  ALL_FORMATS,
  AudioBufferSource,
  BlobSource,
  BufferTarget,
  CanvasSink,
  canEncodeAudio,
  canEncodeVideo,
  Input,
  Mp4OutputFormat,
  Output,
  VideoSample,
  VideoSampleSource,
  type InputVideoTrack,
} from 'mediabunny';
import {
  getTotalSeconds,
  THUMBNAIL_HEIGHT,
} from '../../../src/device/tape/videoClips';
import type {
  RenderOptions,
  VideoClip,
  VideoEditor,
} from '../../../src/device/tapeDevices';
import { AUDIO_BITRATE } from '../../../src/types/take';

const SAMPLE_RATE = 48000;

interface OpenVideo {
  blob: Blob;
  input: Input;
  track: InputVideoTrack;
}

async function openVideo(uri: string): Promise<OpenVideo> {
  const blob = await (await fetch(uri)).blob();
  const input = new Input({
    source: new BlobSource(blob),
    formats: ALL_FORMATS,
  });
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new Error(`No video track in ${uri}`);
  }
  return { blob, input, track };
}

/** Resolves to exactly the clip's length of audio, which is silent if the file has none. */
async function decodeAudio(
  { blob, input }: OpenVideo,
  clip: VideoClip,
): Promise<AudioBuffer> {
  const sampleCount = Math.round(getTotalSeconds([clip]) * SAMPLE_RATE);
  const context = new OfflineAudioContext(2, sampleCount, SAMPLE_RATE);
  if (await input.getPrimaryAudioTrack()) {
    const source = context.createBufferSource();
    source.buffer = await context.decodeAudioData(await blob.arrayBuffer());
    source.connect(context.destination);
    source.start(0, clip.startMs / 1000);
  }
  return context.startRendering();
}

async function render(
  clips: readonly VideoClip[],
  { maxVideoBitrate, signal, onProgress }: RenderOptions,
): Promise<string> {
  const { track: firstTrack } = await openVideo(clips[0]?.uri ?? '');
  // H.264 needs even dimensions.
  const size = {
    width: 2 * Math.round(firstTrack.displayWidth / 2),
    height: 2 * Math.round(firstTrack.displayHeight / 2),
  };
  const { averageBitrate } = await firstTrack.computePacketStats();
  const videoSource = new VideoSampleSource({
    codec: (await canEncodeVideo('avc', size)) ? 'avc' : 'vp9',
    bitrate: Math.round(Math.min(maxVideoBitrate, averageBitrate)),
  });
  const audioSource = new AudioBufferSource({
    codec: (await canEncodeAudio('aac')) ? 'aac' : 'opus',
    bitrate: AUDIO_BITRATE,
  });
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource);
  await output.start();

  try {
    for (const [index, clip] of clips.entries()) {
      const video = await openVideo(clip.uri);
      const start = clip.startMs / 1000;
      const end = clip.endMs / 1000;
      const offset = getTotalSeconds(clips.slice(0, index)) - start;
      const sink = new CanvasSink(video.track, {
        ...size,
        fit: 'contain',
        poolSize: 2,
      });
      for await (const frame of sink.canvases(start, end)) {
        signal.throwIfAborted();
        const frameStart = Math.max(start, frame.timestamp);
        const frameEnd = Math.min(end, frame.timestamp + frame.duration);
        const sample = new VideoSample(frame.canvas, {
          timestamp: offset + frameStart,
          duration: Math.max(0, frameEnd - frameStart),
        });
        await videoSource.add(sample).finally(() => sample.close());
        onProgress((offset + frameEnd) / getTotalSeconds(clips));
      }
      await audioSource.add(await decodeAudio(video, clip));
    }
    signal.throwIfAborted();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  return URL.createObjectURL(
    new Blob([target.buffer ?? ''], { type: 'video/mp4' }),
  );
}

export const browserVideoEditor: VideoEditor = {
  render,
  findDurationMs: uri =>
    openVideo(uri)
      .then(({ input }) => input.computeDuration())
      .then(
        seconds => Math.round(1000 * seconds) || null,
        () => null,
      ),
  async createThumbnails(uri, timesMs) {
    const { track } = await openVideo(uri);
    const frames = new CanvasSink(track, {
      height: THUMBNAIL_HEIGHT,
    }).canvasesAtTimestamps(timesMs.map(timeMs => timeMs / 1000));
    const imageUris: string[] = [];
    for await (const frame of frames) {
      if (frame?.canvas instanceof HTMLCanvasElement) {
        imageUris.push(frame.canvas.toDataURL('image/jpeg'));
      }
    }
    return imageUris;
  },
};
