import type { Coordinates, GardenWindow } from '@market/contract';
import type { Crop, Frost } from './reference';
import { dateOf, YEAR_DAYS, yearDay } from './year-days';

/** When a crop can go outdoors, and when cold or heat ends it. */
export interface Planting {
  season: GardenWindow['season'];
  from: number;
  to: number;
  ends: number;
}

export interface Climate {
  advice: string;
  plantings(crop: Crop): Planting[];
  /** Said of a crop that has no planting here. */
  unsuited: string;
  /** Said of every crop that frost kills. */
  tenderNote?: string;
}

const WEEK = 7;
/** Cool crops stand this long after the first frost. */
const HARDY_DAYS = 4 * WEEK;

/** From "MM-DD" dates in order, where each may fall in the next year. */
function fixed(season: Planting['season'], ...dates: [from: string, to: string, ends: string]): Planting {
  const [from, to, ends] = dates.map(yearDay) as [number, number, number];
  const after = (day: number) => (day < from ? day + YEAR_DAYS : day);
  return { season, from, to: after(to), ends: after(ends) };
}

/** What the frost dates miss: cold soil in spring, and short days in fall. */
interface Limits {
  coolFrom?: string;
  warmFrom?: string;
  growthEnds?: string;
  coolSummer?: boolean;
}

function betweenFrosts({ last, safe, first }: Frost, limits: Limits): Climate['plantings'] {
  const growthEnds = limits.growthEnds ? Math.min(first, yearDay(limits.growthEnds)) : first;

  return ({ warmth, firstWeek, lastWeek, daysToHarvest, autumn }) => {
    const span = (lastWeek - firstWeek) * WEEK;
    if (autumn === 'overwinters') {
      const from = growthEnds + firstWeek * WEEK;
      return [{ season: 'fall', from, to: from + span, ends: Infinity }];
    }
    if (warmth === 'hot' && limits.coolSummer) return [];

    const isCool = warmth === 'cool';
    const soilReady = yearDay((isCool ? limits.coolFrom : limits.warmFrom) ?? '01-01');
    const from = Math.max(last + firstWeek * WEEK, soilReady, isCool ? 0 : safe);
    const ends = growthEnds + (isCool ? HARDY_DAYS : 0);
    const spring: Planting = { season: 'spring', from, to: from + span, ends };

    const lastChance = growthEnds - daysToHarvest - (isCool ? 1 : 4) * WEEK;
    const fall: Planting = { season: 'fall', from: lastChance - 3 * WEEK, to: lastChance, ends };
    return autumn !== 'no' && fall.from > spring.to + 2 * WEEK ? [spring, fall] : [spring];
  };
}

const NEEDS_WARMTH = 'Summer here is too short or too cool. Try a greenhouse.';
const NEEDS_COLD = 'Winter here is too warm.';
const needsCold = ({ autumn }: Crop) => autumn === 'needs_cold' || autumn === 'overwinters';
const FALL_GARLIC = fixed('fall', '10-15', '11-30', '07-15');

function frostClimate(frost: Frost, { lat, lng }: Coordinates): Climate {
  const safeDate = new Date(dateOf(frost.safe, 2001)).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const usual = `In nine years of ten, the last frost has passed by ${safeDate}.`;
  const climate = (advice: string, limits: Limits, tenderNote?: string) => ({
    advice,
    plantings: betweenFrosts(frost, limits),
    unsuited: NEEDS_WARMTH,
    tenderNote,
  });

  if (lat > 50) {
    return climate(
      'Long days suit cabbage, greens and roots. Wait until the soil has thawed and dried, and use raised beds to warm it sooner.',
      { coolFrom: '05-10', warmFrom: '06-01', growthEnds: '09-20', coolSummer: true },
      'In Alaska it does best in a greenhouse or under a tunnel.',
    );
  }
  if (frost.frost === 'any_month') {
    return climate(
      'Frost can come in any month here, so these dates are estimates. Favor hardy crops, and keep covers at hand all summer.',
      { coolFrom: '05-15', coolSummer: true },
      'Cover it on clear nights.',
    );
  }
  if (lat > 40 && lng < -121.8) {
    return climate(`${usual} Soil warms slowly near the Pacific, so tender crops wait until May.`, {
      coolFrom: '03-01',
      warmFrom: '05-10',
      growthEnds: '10-20',
    });
  }
  return climate(`${usual} Hills and valleys differ, so watch the forecast.`, {
    coolFrom: '02-01',
    warmFrom: lng < -116.8 ? '04-01' : undefined,
    coolSummer: frost.first - frost.last < 110,
  });
}

const mildPacific: Climate = {
  advice:
    'Winters are mild, so grow cool crops from fall to spring. Warm crops wait for warm nights in April.',
  unsuited: NEEDS_WARMTH,
  plantings({ warmth, autumn }) {
    if (autumn === 'overwinters') return [FALL_GARLIC];
    if (warmth === 'warm') return [fixed('spring', '04-01', '06-15', '11-15')];
    if (warmth === 'hot') return [fixed('spring', '05-01', '06-15', '10-31')];
    return [fixed('spring', '02-01', '03-31', '06-30'), fixed('fall', '09-01', '10-31', '03-31')];
  },
};

const hotSummer = ({ safe, first }: Frost): Climate => ({
  advice:
    'Summer heat, more than frost, ends most crops here. Grow cool crops through winter, and warm crops in early spring and again in fall. Cover tender plants on cold nights.',
  unsuited: NEEDS_COLD,
  plantings({ warmth, autumn }) {
    if (autumn === 'overwinters') return [FALL_GARLIC];
    if (warmth === 'hot') return [fixed('spring', '03-20', '05-31', '11-15')];
    if (warmth === 'cool') {
      return [fixed('spring', '01-10', '02-20', '05-15'), fixed('fall', '09-25', '11-15', '04-15')];
    }
    const from = Math.max(yearDay('02-20'), safe);
    return [
      { season: 'spring', from, to: from + 4 * WEEK, ends: yearDay('07-10') },
      {
        season: 'fall',
        from: yearDay('08-01'),
        to: yearDay('09-05'),
        ends: Math.min(yearDay('12-05'), first),
      },
    ];
  },
});

const subtropical: Climate = {
  advice: 'Frost is rare, and the main season runs from fall to spring. Only heat lovers do well in summer.',
  unsuited: NEEDS_COLD,
  plantings(crop) {
    if (needsCold(crop)) return [];
    if (crop.warmth === 'cool') return [fixed('fall', '10-15', '01-31', '04-30')];
    const fall = fixed('fall', '09-01', '12-31', '05-31');
    return [
      fixed(
        'spring',
        '01-01',
        crop.warmth === 'hot' ? '05-31' : '02-28',
        crop.warmth === 'hot' ? '10-31' : '05-31',
      ),
      fall,
    ];
  },
};

const tropical = (isSouthern: boolean): Climate => ({
  advice:
    'There is no frost, so warm crops grow all year. Plant cool crops in the coolest months, or at any time on high ground.',
  unsuited: NEEDS_COLD,
  plantings(crop) {
    if (needsCold(crop)) return [];
    if (crop.warmth !== 'cool') return [{ season: 'all_year', from: 0, to: YEAR_DAYS - 1, ends: Infinity }];
    return [isSouthern ? fixed('fall', '04-15', '08-31', '11-30') : fixed('fall', '10-15', '02-28', '05-31')];
  },
});

export function climateOf(frost: Frost, place: Coordinates): Climate {
  if (place.lat < 23.5) return tropical(place.lat < 0);
  const hasMildWinter = frost.frost === 'rare' || frost.last < yearDay('02-20');
  if (!hasMildWinter || place.lat > 40) return frostClimate(frost, place);
  if (place.lng < -116.8) return mildPacific;
  return place.lat < 27.3 ? subtropical : hotSummer(frost);
}
