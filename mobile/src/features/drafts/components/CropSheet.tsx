import type { CropBox } from '@market/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, Callout, Chip, PillRail, Segments, Sheet } from '@/ui';
import { Photo } from '@/features/media';
import { useBatchActions } from '../actions';
import type { DraftCard } from '../card';
import { dragBox, type Grip } from '../crop-box';
import { shownOn } from '../shown';

/** For those who cannot drag. */
const PRESETS = {
  Middle: { left: 0.1, top: 0.1, width: 0.8, height: 0.8 },
  Top: { left: 0, top: 0, width: 1, height: 0.5 },
  Bottom: { left: 0, top: 0.5, width: 1, height: 0.5 },
  Left: { left: 0, top: 0, width: 0.5, height: 1 },
  Right: { left: 0.5, top: 0, width: 0.5, height: 1 },
};
const CORNERS = ([-1, 1] as const).flatMap((x) => ([-1, 1] as const).map((y) => ({ x, y })));
const HANDLE = 44;

interface FrameProps {
  photo: string;
  box: CropBox;
  onDrag: (grip: Grip, by: { x: number; y: number }) => void;
}

function Draggable({
  onDrag,
  style,
  className,
  children,
}: {
  onDrag: (x: number, y: number) => void;
  style: ViewStyle;
  className: string;
  children?: ReactNode;
}) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className={`absolute ${className}`} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

function CropFrame({ photo, box, onDrag }: FrameProps) {
  const screen = useWindowDimensions();
  const [aspect, setAspect] = useState(1);
  const width = Math.min(Math.min(screen.width, 560) - 32 - HANDLE, screen.height * 0.42 * aspect);
  const height = width / aspect;
  const area = {
    left: box.left * width,
    top: box.top * height,
    width: box.width * width,
    height: box.height * height,
  };
  const drag = (grip: Grip) => (x: number, y: number) => onDrag(grip, { x: x / width, y: y / height });
  const shade = {
    borderLeftWidth: area.left,
    borderTopWidth: area.top,
    borderRightWidth: Math.max(0, width - area.left - area.width),
    borderBottomWidth: Math.max(0, height - area.top - area.height),
  };

  // The handles stay inside this view, since Android takes no touch outside a parent.
  return (
    <View className="self-center" style={{ width: width + HANDLE, height: height + HANDLE }}>
      <View style={{ width, height, margin: HANDLE / 2 }}>
        <Photo
          photo={photo}
          size="detail"
          label="The photo to crop"
          className="absolute inset-0"
          onSize={(size) => setAspect(size.width / size.height)}
        />
        <View className="absolute inset-0 border-scrim" style={shade} />
        <Draggable style={area} className="border-2 border-white" onDrag={drag({ x: 0, y: 0 })} />
      </View>
      {CORNERS.map((grip) => (
        <Draggable
          key={`${grip.x},${grip.y}`}
          style={{
            left: area.left + (grip.x > 0 ? area.width : 0),
            top: area.top + (grip.y > 0 ? area.height : 0),
          }}
          className="h-11 w-11 items-center justify-center"
          onDrag={drag(grip)}
        >
          <View className="h-5 w-5 rounded-full border-2 border-white bg-action" />
        </Draggable>
      ))}
    </View>
  );
}

/** A screenshot's card can also take its picture afresh from the screenshot. */
export function croppablePhotos(card: DraftCard) {
  const photos = shownOn(card).photos.map((value, index) => ({ value, label: String(index + 1) }));
  const source = card.draft?.origin === 'screenshot' && card.draft.sourcePhotoKey;
  return source ? [...photos, { value: source, label: 'Screenshot' }] : photos;
}

export function CropSheet({ card, onClose }: { card: DraftCard; onClose: () => void }) {
  const { crop } = useBatchActions();
  const photos = croppablePhotos(card);
  const [photo, setPhoto] = useState(photos[0]?.value ?? '');
  const [box, setBox] = useState<CropBox>(PRESETS.Middle);
  const save = useMutation({ mutationFn: () => crop(card, photo, box), onSuccess: onClose });

  return (
    <Sheet
      open
      title="Crop photo"
      onClose={onClose}
      footer={
        <>
          {save.error && <Callout tone="danger" message={save.error.message} />}
          <Button label="Keep this part" busy={save.isPending} onPress={() => save.mutate()} />
        </>
      }
    >
      {photos.length > 1 && <Segments label="Photo" options={photos} value={photo} onChange={setPhoto} />}
      <CropFrame
        key={photo}
        photo={photo}
        box={box}
        onDrag={(grip, by) => setBox((current) => dragBox(current, grip, by))}
      />
      <PillRail ground="card" className="-mx-4">
        {Object.entries(PRESETS).map(([label, preset]) => (
          <Chip key={label} label={label} selected={preset === box} onPress={() => setBox(preset)} />
        ))}
      </PillRail>
    </Sheet>
  );
}
