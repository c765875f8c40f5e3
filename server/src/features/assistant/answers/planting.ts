import { type GardenPlan, type GardenTask, gardenWorkIn, type PlannedCrop } from '@market/contract';
import { familyOf, goods } from '../../drafts';
import { localDay } from '../../places';
import { gardenPlan } from '../../planner';
import { bullets } from '../own-listing';
import type { Outcome } from '../propose';
import { nameWords } from '../understanding/wording';
import { monthsAheadIn, monthsFrom } from './period';
import { inWords, monthAndDay, type Question } from './question';

const TASK_WORDS: Record<GardenTask, string> = {
  start_indoors: 'Start indoors',
  plant_out: 'Plant out',
  harvest: 'Harvest',
};

function cropsAskedAbout({ work, mentions }: Question, crops: PlannedCrop[]) {
  const familyNamed = (name: string) => {
    const item = goods.of(work).namedIn(name);
    return item && familyOf(item);
  };
  return mentions.flatMap((mention) => {
    const words = mention.filter((word) => !/^(?:seed|seedling|plant|start|bulb)$/.test(word));
    const family = familyNamed(words.join(' '));
    const exact = crops.filter(({ name }) => nameWords(name).join() === words.join());
    if (exact.length) return exact;
    return crops.filter(
      ({ name }) =>
        words.every((word) => nameWords(name).includes(word)) || (family && familyNamed(name) === family),
    );
  });
}

function calendarOf({ name, windows, note }: PlannedCrop, area: string): string {
  const lines = windows.map(
    ({ task, season, from, to }) =>
      `${TASK_WORDS[task]}: ${season === 'all_year' ? 'all year' : `${monthAndDay(from)} to ${monthAndDay(to)}`}`,
  );
  return [`${name} in ${area}:`, bullets(lines), note].filter(Boolean).join('\n');
}

const namesIn = (jobs: { name: string }[]) =>
  inWords([...new Set(jobs.map(({ name }) => name.toLowerCase()))]);

function frostAnswer({ area, lastFrost, firstFrost, advice }: GardenPlan): string {
  return lastFrost && firstFrost
    ? `In ${area}, the last spring frost is about ${monthAndDay(lastFrost)} and the first fall frost about ${monthAndDay(firstFrost)}. ${advice}`
    : `Most winters in ${area} have no frost. ${advice}`;
}

function monthAnswer({ crops, area }: GardenPlan, wording: string, today: string): string {
  const tasks: GardenTask[] = /\b(?:harvest|pick)/.test(wording)
    ? ['harvest']
    : ['start_indoors', 'plant_out'];
  const asked = monthsAheadIn(wording, today);
  for (let ahead = asked; ahead < asked + 12; ahead++) {
    const month = monthsFrom(today, ahead);
    const work = gardenWorkIn(crops, month.from.slice(0, 7));
    const lines = tasks.flatMap((task) => {
      const names = namesIn(work.filter((job) => job.task === task));
      return names ? `${TASK_WORDS[task]}: ${names}` : [];
    });
    const lead =
      ahead === asked
        ? `${month.name} in ${area}`
        : `Nothing in ${monthsFrom(today, asked).name} in ${area}. In ${month.name}`;
    if (lines.length) return `${lead}:\n${bullets(lines)}`;
  }
  return `I have no calendar for ${area}.`;
}

function plantingAnswer(question: Question): string {
  const { user, wording, mentions, now } = question;
  const plan = gardenPlan(user.zip, now);
  const crops = cropsAskedAbout(question, plan.crops);
  if (crops.length)
    return crops
      .slice(0, 3)
      .map((crop) => calendarOf(crop, plan.area))
      .join('\n\n');
  if (/\b(?:frost|freeze)/.test(wording)) return frostAnswer(plan);

  const lead = mentions.length ? 'I have no dates for that crop. ' : '';
  const season = /\b(?:fall|autumn|winter)\b/.test(wording) ? 'fall' : /\bspring\b/.exec(wording)?.[0];
  const inSeason = plan.crops.filter(({ windows }) => windows.some((window) => window.season === season));
  if (inSeason.length) return `${lead}For ${season} in ${plan.area}, plant ${namesIn(inSeason)}.`;
  return lead + monthAnswer(plan, wording, localDay(user.zip, now));
}

export const whatToPlant = (question: Question): Outcome => ({
  text: plantingAnswer(question),
  screen: 'planner',
});
