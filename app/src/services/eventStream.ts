import axios, { type AxiosRequestConfig } from 'axios';
import { createParser } from 'eventsource-parser';

/** The JSON of each whole event in a stream's text. */
function eventsIn(text: string): unknown[] {
  const events: unknown[] = [];
  createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) }).feed(
    text,
  );
  return events;
}

/** A refusal has no events, and is then read as any call's is. */
function eventsOrText(text: unknown): unknown {
  const events = eventsIn(String(text));
  return events.length > 0 ? events : text;
}

/**
 * Makes a call's data the list of its server-sent events. `onEvents` gets all of them so far, each
 * time that more of the answer arrives.
 */
export function asEventStream<Event>(
  onEvents: (soFar: Event[]) => void,
): Pick<AxiosRequestConfig, 'onDownloadProgress' | 'transformResponse'> {
  let isFollowing = false;
  return {
    // axios reports only its first progress at once. It delays the rest by a timer, which may stand still.
    onDownloadProgress: ({ event }) => {
      if (!isFollowing) {
        isFollowing = true;
        const request: XMLHttpRequest = event.target;
        const report = (): void =>
          onEvents(eventsIn(request.responseText) as Event[]);
        request.addEventListener('progress', report);
        report();
      }
    },
    transformResponse: [
      eventsOrText,
      axios.defaults.transformResponse ?? [],
    ].flat(),
  };
}
