import { useState } from 'react';
import type { Post } from '../../types/post';
import { useIsScreenFocused } from '../useIsScreenFocused';

export interface ClipPlayback {
  playingPostId: string | null;
  isMuted: boolean;
  togglePlaying(postId: string): void;
  toggleMuted(): void;
}

/** Plays at most one clip of a list: the first in view, unless a tap chose otherwise. */
export function useClipPlayback(viewablePosts: readonly Post[]): ClipPlayback {
  const isFocused = useIsScreenFocused();
  const [isMuted, setIsMuted] = useState(true);
  const [tap, setTap] = useState<{
    postId: string;
    isPaused: boolean;
    viewKey: string;
  } | null>(null);

  const viewableIds = viewablePosts.map(({ id }) => id);
  const viewKey = viewableIds.join();
  // A tap on a clip that is only partly in view holds until the list moves.
  if (tap && tap.viewKey !== viewKey && !viewableIds.includes(tap.postId)) {
    setTap(null);
  }
  const currentId =
    tap?.postId ??
    viewablePosts.find(({ kind }) => kind === 'clip')?.id ??
    null;
  const playingPostId = isFocused && !tap?.isPaused ? currentId : null;

  return {
    playingPostId,
    isMuted,
    togglePlaying: postId =>
      setTap({ postId, isPaused: postId === playingPostId, viewKey }),
    toggleMuted: () => setIsMuted(!isMuted),
  };
}
