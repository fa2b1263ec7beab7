import { ImageOff } from 'lucide-react';

import type { Source } from '@dev/sample/sources';

import { useSetup } from './stores/setup';

export function SourcePicture({ source }: { source: Source }) {
  const url = useSetup((setup) => setup.pictureUrls[source.id]);
  return <span className="picture">{url ? <img src={url} alt="" /> : <ImageOff size={18} />}</span>;
}
