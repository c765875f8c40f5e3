import type { MarketSummary } from '@market/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Photo } from '@/features/media';
import { usePalette } from '@/theme';

const CLOTHS = ['sell', 'free', 'trade', 'wanted', 'danger'] as const;
const STRIPES = Array.from({ length: 9 }, (_, index) => index);
const stripe = (index: number) => `M${index * 20} 0h20v46a10 10 0 0 1 -20 0z`;

interface Props {
  market: Pick<MarketSummary, 'id' | 'coverKey'>;
  size?: 'feed' | 'detail';
  className: string;
}

/** Its cover photo or, with none, a striped awning in a color of its own. */
export function MarketCover({ market: { id, coverKey }, size, className }: Props) {
  const palette = usePalette();
  if (coverKey) return <Photo photo={coverKey} size={size} className={className} />;
  const cloth = palette[CLOTHS[parseInt(id.slice(0, 4), 16) % CLOTHS.length] ?? 'sell'];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Svg
        viewBox="0 0 180 76"
        preserveAspectRatio="xMidYMax slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={180} height={76} fill={cloth} opacity={0.25} />
        {STRIPES.map((index) => (
          <Path
            key={index}
            d={stripe(index)}
            fill={index % 2 ? palette.white : cloth}
            opacity={index % 2 ? 0.7 : 1}
          />
        ))}
      </Svg>
    </View>
  );
}
