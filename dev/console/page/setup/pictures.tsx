import { Trash2, Upload } from 'lucide-react';
import type { ChangeEvent } from 'react';

import { type Source, SOURCES } from '@dev/sample/sources';

import { Card } from '../card';
import { SourcePicture } from '../source-picture';
import { attempt } from '../stores/notice';
import { removePicture, uploadPicture, useSetup } from '../stores/setup';

function PictureEditor({ source }: { source: Source }) {
  const hasPicture = useSetup((setup) => source.id in setup.pictureUrls);

  function upload({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) attempt(() => uploadPicture(source.id, file));
    // Otherwise, choosing the same file again would not count as a change.
    target.value = '';
  }

  return (
    <li>
      <SourcePicture source={source} />
      <div className="grow">
        <strong>{source.name}</strong>
        <p className="muted">{source.location}</p>
      </div>
      <span className="button plain icon">
        <Upload size={17} />
        {/* Any file may be chosen, so that the server's refusals can be tried. */}
        <input
          className="covering"
          type="file"
          title="Upload a picture"
          aria-label={`Upload picture of ${source.name}`}
          onChange={upload}
        />
      </span>
      <button
        className="button plain icon"
        title="Remove the picture"
        aria-label={`Remove picture of ${source.name}`}
        disabled={!hasPicture}
        onClick={() => attempt(() => removePicture(source.id))}
      >
        <Trash2 size={17} />
      </button>
    </li>
  );
}

export function Pictures() {
  return (
    <Card title="Pictures" hint="JPEG, PNG or WebP. Alarms already on the phones change too.">
      <ul className="tiles">
        {SOURCES.map((source) => (
          <PictureEditor key={source.id} source={source} />
        ))}
      </ul>
    </Card>
  );
}
