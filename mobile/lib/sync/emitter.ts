// A list of listeners for one kind of news.
import type { Cancel } from './ports';

export interface Emitter<News> {
  on(listener: (news: News) => void): Cancel;
  emit(news: News): void;
}

export function createEmitter<News = void>(): Emitter<News> {
  const listeners = new Set<(news: News) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (news) => listeners.forEach((listener) => listener(news)),
  };
}
