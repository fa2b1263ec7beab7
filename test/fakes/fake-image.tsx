import axios from 'axios';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Draws nothing, but fetches its source with its headers, and reports as the native view does. */
export function Image({ onLoad, onError, ...props }) {
  const { source } = props;
  const loaded = useEffectEvent(() => onLoad?.({ source: { width: 100, height: 100 } }));
  const failed = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (!source?.uri) return;
    const request = new AbortController();
    axios
      .get(source.uri, { headers: source.headers, signal: request.signal })
      .then(loaded, () => request.signal.aborted || failed());
    return () => request.abort();
  }, [source]);

  return <View {...props} />;
}

Image.clearMemoryCache = jest.fn(async () => true);
