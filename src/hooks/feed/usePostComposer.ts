import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  createPost,
  loadTakeSource,
  pickGallerySource,
  type PostSource,
} from '../../services/feed/createPost';
import type { Post } from '../../types/post';
import type { Take } from '../../types/take';
import { useTakes } from '../tape/useTakes';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useServices';
import { useWakeLock } from '../useWakeLock';

const DEFAULT_CLIP_ASPECT_RATIO = 16 / 9;

export type PostDetails = Pick<Post, 'caption' | 'visibility'>;

/** A take, or the kind of media to pick from the gallery. */
export type SourceChoice = Take | Post['kind'];

interface PostComposer {
  source: PostSource | null;
  selection: Action<SourceChoice>;
  submission: Action<PostDetails>;
  /** How much of a clip is re-encoded, from 0 to 1. */
  renderFraction: number;
  isPosted: boolean;
  setClipAspectRatio(aspectRatio: number): void;
  clearSource(): void;
}

export function usePostComposer(
  initialTakeId: string | undefined,
  onPosted: (postId: string) => void,
): PostComposer {
  const session = useSession();
  const [source, setSource] = useState<PostSource | null>(null);
  const [clipAspectRatio, setClipAspectRatio] = useState(
    DEFAULT_CLIP_ASPECT_RATIO,
  );
  const [renderFraction, setRenderFraction] = useState(0);
  const [postId, setPostId] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const selection = useAction(async (choice: SourceChoice) =>
    setSource(
      await (typeof choice === 'string'
        ? pickGallerySource(session, choice)
        : loadTakeSource(session, choice)),
    ),
  );
  const submission = useAction(async (details: PostDetails) => {
    if (source) {
      controllerRef.current = new AbortController();
      setRenderFraction(0);
      const newPostId = await createPost(
        session,
        { ...details, source, clipAspectRatio },
        { signal: controllerRef.current.signal, onProgress: setRenderFraction },
      );
      setPostId(newPostId);
    }
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  useWakeLock(submission.isPending);

  const initialTake = useTakes().takes.find(({ id }) => id === initialTakeId);
  const selectInitialTake = useEffectEvent(() => {
    if (initialTake) {
      selection.run(initialTake);
    }
  });
  useEffect(() => selectInitialTake(), [initialTake?.id]);

  // Runs after the render that turns the screen's LeaveGuard off.
  const handlePosted = useEffectEvent(onPosted);
  useEffect(() => {
    if (postId !== null) {
      handlePosted(postId);
    }
  }, [postId]);

  return {
    source,
    selection,
    submission,
    renderFraction,
    isPosted: postId !== null,
    setClipAspectRatio,
    clearSource() {
      setSource(null);
      submission.reset();
    },
  };
}
