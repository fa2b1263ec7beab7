import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type Size } from 'react-native-zoom-toolkit';

import { Photo } from '@/components/alarms/photo';
import { ImageOff } from '@/components/ui/icons';
import { Loading, Placeholder } from '@/components/ui/placeholder';

const MOST_ZOOM = 5;

/** Fills the room it is given. Pinch or double-tap to zoom, and drag to look around. */
export function ZoomablePhoto({ path, label }: { path: string; label: string }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState<Size<number> | null>(null);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View
      testID="photo-room"
      className="flex-1 overflow-hidden bg-black"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && (
        <ResumableZoom maxScale={MOST_ZOOM} extendGestures>
          <Photo
            path={path}
            accessibilityLabel={label}
            allowDownscaling={false}
            style={fitContainer(aspectRatio ?? 1, room)}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
          />
        </ResumableZoom>
      )}
      {aspectRatio === null && (
        <View className="absolute inset-0 justify-center bg-background">
          {hasFailed ? (
            <Placeholder icon={ImageOff} title={t('detail.photoFailed')} />
          ) : (
            <Loading />
          )}
        </View>
      )}
    </View>
  );
}
