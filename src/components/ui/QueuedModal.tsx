import without from 'lodash/without';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

function createQueue(): StoreApi<string[]> {
  return createStore<string[]>(() => []);
}

/** The ids of the mounted modals that share a presenting view controller, oldest first. */
const QueueContext = createContext(createQueue());

/**
 * An iOS view controller presents one modal at a time and silently drops a second,
 * so there this one waits until its siblings have closed and its screen is in front.
 */
export function QueuedModal({
  children,
  ...modalProps
}: ModalProps): ReactElement | null {
  const id = useId();
  const isScreenFocused = useIsScreenFocused();
  const queue = useContext(QueueContext);
  const [childQueue] = useState(createQueue);
  const canPresent = useStore(
    queue,
    ([firstId]) => Platform.OS !== 'ios' || firstId === id,
  );

  useLayoutEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    queue.setState(ids => [...ids, id], true);
    return () => queue.setState(ids => without(ids, id), true);
  }, [queue, id, isScreenFocused]);

  return canPresent ? (
    <Modal {...modalProps}>
      <QueueContext value={childQueue}>{children}</QueueContext>
    </Modal>
  ) : null;
}
