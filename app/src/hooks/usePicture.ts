import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  useState,
} from 'react';
import { useAppSelector } from '../store';
import { selectIsOffline } from '../store/selectors';
import { awaitPicture, pictureAtHand } from '../sync/pictures';
import { sizeOfDataUrl } from '../utils/pictureSize';
import type { Size, Strip } from '../utils/pictureStrips';

/** The id of the notice whose pictures are drawn. They leave the phone when it does. */
export const PictureOwner = createContext('');

export interface StripSource extends Partial<Size> {
  url: string;
}

interface PictureState {
  /** Undefined until their sizes are known. */
  strips: Strip[] | undefined;
  hasFailed: boolean;
  retry: () => void;
}

const isSized = (strip: Partial<Size>): strip is Size =>
  Boolean(strip.width && strip.height);

async function loadStrip(
  noticeId: string,
  source: StripSource,
): Promise<Strip> {
  const uri = await awaitPicture(noticeId, source.url);
  if (isSized(source)) {
    return { ...source, uri };
  }
  const own = sizeOfDataUrl(uri);
  const width = source.width ?? own.width;
  return { uri, width, height: (width * own.height) / own.width };
}

function stripsAtHand(sources: readonly StripSource[]): Record<string, Strip> {
  return Object.fromEntries(
    sources.flatMap(source => {
      const uri = pictureAtHand(source.url);
      return uri && isSized(source) ? [[source.url, { ...source, uri }]] : [];
    }),
  );
}

/** Loads a picture from the phone's store or the server, and tries again when the network returns. */
export function usePicture(sources: readonly StripSource[]): PictureState {
  const noticeId = useContext(PictureOwner);
  const isOffline = useAppSelector(selectIsOffline);
  const [loaded, setLoaded] = useState(() => stripsAtHand(sources));
  const [hasFailed, setFailed] = useState(false);
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const isWhole = sources.every(({ url }) => loaded[url]);

  useEffect(() => {
    setFailed(false);
    for (const source of isWhole ? [] : sources) {
      loadStrip(noticeId, source).then(
        strip => setLoaded(others => ({ ...others, [source.url]: strip })),
        () => setFailed(true),
      );
    }
  }, [isOffline, isWhole, noticeId, sources, tries]);

  const strips = sources.map(
    (source): Partial<Strip> => loaded[source.url] ?? source,
  );
  return {
    strips: strips.every(isSized) ? strips : undefined,
    hasFailed,
    retry,
  };
}
