import type { Listing } from '@market/contract';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useOnline } from '@/api';
import { Photo } from '@/features/media';
import { IconButton, Sheet, Touchable } from '@/ui';

/** A listing's photos, a page each. A tap shows one uncropped. */
export function Gallery({
  listing: { photos, title, placeholder },
  width,
  height,
}: {
  listing: Listing;
  width: number;
  height: number;
}) {
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const [enlarged, setEnlarged] = useState<string>();
  // Offline, the feed's smaller copy of the cover is the one on the device.
  const coverSize = useOnline() ? 'detail' : 'feed';
  const turn = (by: number) => pager.current?.scrollTo({ x: (page + by) * width });

  return (
    <View style={{ height }}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo}
            shrink={1}
            aria-label={`Enlarge photo ${index + 1} of ${photos.length}`}
            onPress={() => setEnlarged(photo)}
          >
            <Photo
              photo={photo}
              size={index === 0 ? coverSize : 'detail'}
              placeholder={index === 0 ? placeholder : null}
              style={{ width, height }}
            />
          </Touchable>
        ))}
      </ScrollView>
      {page > 0 && (
        <IconButton
          onPhoto
          icon="chevron-back"
          label="Previous photo"
          className="absolute left-1 top-[44%]"
          onPress={() => turn(-1)}
        />
      )}
      {page < photos.length - 1 && (
        <IconButton
          onPhoto
          icon="chevron-forward"
          label="Next photo"
          className="absolute right-1 top-[44%]"
          onPress={() => turn(1)}
        />
      )}
      {photos.length > 1 && (
        <View className="absolute bottom-8 flex-row gap-1.5 self-center rounded-full bg-scrim p-1.5">
          {photos.map((photo, index) => (
            <View
              key={photo}
              className={`h-1.5 rounded-full bg-white ${index === page ? 'w-4' : 'w-1.5 opacity-60'}`}
            />
          ))}
        </View>
      )}
      <Sheet open={Boolean(enlarged)} scroll={false} title={title} onClose={() => setEnlarged(undefined)}>
        {enlarged && <Photo photo={enlarged} label={title} size="detail" fit="contain" className="flex-1" />}
      </Sheet>
    </View>
  );
}
