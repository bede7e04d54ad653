import type { Unsubscribe } from '../types/clock';
import type { FileSource, IncomingSources, TextSource } from './importDevices';

type Source = FileSource | TextSource;

/** Buffers sources until there is a subscriber, as during start-up or while signed out. */
export class IncomingSourceQueue implements IncomingSources {
  private readonly pendingSources: Source[] = [];
  private listener: ((source: Source) => void) | null = null;

  enqueue(source: Source): void {
    if (this.listener) {
      this.listener(source);
    } else {
      this.pendingSources.push(source);
    }
  }

  subscribe(listener: (source: Source) => void): Unsubscribe {
    this.listener = listener;
    this.pendingSources.splice(0).forEach(source => listener(source));
    return () => {
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }
}
