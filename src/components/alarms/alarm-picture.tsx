import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useTypeColors } from '@/hooks/use-theme';
import type { Alarm } from '@contract/alarms';

import { Photo } from './photo';
import { TypeIcon } from './type-icon';

const SIZES = {
  strip: { side: 40, radius: 10, icon: 22, badge: 22, badgeIcon: 13 },
  sheet: { side: 52, radius: 12, icon: 28, badge: 28, badgeIcon: 16 },
  row: { side: 62, radius: 14, icon: 32, badge: 30, badgeIcon: 18 },
  detail: { side: 104, radius: 22, icon: 52, badge: 40, badgeIcon: 22 },
};

const BADGE_OVERHANG = -6;

interface Props {
  alarm: Alarm;
  size: keyof typeof SIZES;
  /** A frame, for a picture that lies on a colour and not on a card. */
  frameColor?: string;
}

/**
 * An alarm's face, the same everywhere: a tile in its type's colour with its icon. A photo covers
 * the tile only once it has loaded, and the icon then moves to a badge.
 */
export function AlarmPicture({ alarm, size, frameColor }: Props) {
  const { side, radius, icon, badge, badgeIcon } = SIZES[size];
  const { fill, onFill, outline, tint } = useTypeColors(alarm.typeColorHex);
  const { card } = usePalette();
  const { thumbnailUrl, imageUrl } = alarm;
  // Remembered by path, so that another alarm or a new picture starts from the tile.
  const [loadedPath, setLoadedPath] = useState<string | null>(null);
  if (loadedPath !== null && loadedPath !== thumbnailUrl) setLoadedPath(null);
  const hasPhoto = loadedPath !== null;

  return (
    <View style={{ width: side, height: side }}>
      <View
        testID="tile"
        className="flex-1 items-center justify-center overflow-hidden"
        style={{ borderRadius: radius, backgroundColor: hasPhoto ? tint : fill }}
      >
        {!hasPhoto && <TypeIcon alarm={alarm} size={icon} color={onFill} />}
        {thumbnailUrl && (
          <Photo
            key={thumbnailUrl}
            path={thumbnailUrl}
            style={StyleSheet.absoluteFill}
            onLoad={() => setLoadedPath(thumbnailUrl)}
            onError={() => setLoadedPath(null)}
          />
        )}
        {size === 'detail' && hasPhoto && imageUrl && (
          <Photo key={imageUrl} path={imageUrl} style={StyleSheet.absoluteFill} />
        )}
      </View>

      {(frameColor || !hasPhoto) && (
        <View
          className={`absolute inset-0 ${frameColor ? 'border-2' : 'border-[1.5px]'}`}
          style={{ borderRadius: radius, borderColor: frameColor ?? outline }}
        />
      )}

      {hasPhoto && (
        <View
          testID="badge"
          className="absolute rounded-full p-0.5"
          style={{
            width: badge,
            height: badge,
            right: BADGE_OVERHANG,
            bottom: BADGE_OVERHANG,
            backgroundColor: frameColor ?? card,
          }}
        >
          <View
            className="flex-1 items-center justify-center rounded-full border"
            style={{ backgroundColor: fill, borderColor: frameColor ? fill : outline }}
          >
            <TypeIcon alarm={alarm} size={badgeIcon} color={onFill} strokeWidth={2.25} />
          </View>
        </View>
      )}
    </View>
  );
}
