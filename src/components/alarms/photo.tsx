import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { photoSource } from '@/api/photos';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-stores';

interface Props extends Pick<
  ImageProps,
  'style' | 'allowDownscaling' | 'onLoad' | 'accessibilityLabel'
> {
  path: string;
  onError?: () => void;
}

/** A picture from the server. It is never written to disk, and a failed one is tried again. */
export function Photo({ path, onError, ...props }: Props) {
  const { link } = useServices().stores;
  const [address, token] = useSession((session) => [session.address, session.token]);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => (address && token ? photoSource(address, token, path) : null),
    [address, token, path],
  );

  useEffect(() => {
    if (!hasFailed) return;
    return link.subscribe(({ status }) => status === 'current' && setHasFailed(false));
  }, [link, hasFailed]);

  function fail() {
    setHasFailed(true);
    onError?.();
  }

  if (hasFailed) return null;
  return (
    <Image
      testID="photo"
      source={source}
      cachePolicy="memory"
      onError={fail}
      accessible={Boolean(props.accessibilityLabel)}
      {...props}
    />
  );
}
