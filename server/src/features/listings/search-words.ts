import { categoryOf, plainWords } from '@market/contract';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows } from '../../platform/db/database';
import type { Work } from '../../platform/work';
import type { ListingRow } from './row';
import { listings } from './tables';

const MOST_QUERY_WORDS = 10;
const MOST_EXPANSIONS = 12;
const COMMON_USES = 500;

// Plurals that the English stemmer leaves apart from their singular.
const IRREGULAR = new Map(
  Object.entries({
    loaves: 'loaf',
    leaves: 'leaf',
    knives: 'knife',
    scarves: 'scarf',
    shelves: 'shelf',
    halves: 'half',
    cacti: 'cactus',
    cactuses: 'cactus',
    geese: 'goose',
    chilies: 'chili',
    chillies: 'chili',
  }),
);

const wordsOf = (text: string) => [
  ...new Set(plainWords(text).map((word) => IRREGULAR.get(word) ?? word.slice(0, 40))),
];

export function searchableWords({
  title,
  description,
  categoryId,
}: Pick<ListingRow, 'title' | 'description' | 'categoryId'>) {
  const { name, synonyms } = categoryOf(categoryId);
  return wordsOf([title, description, name, ...synonyms].join(' ')).sort();
}

export const searchVector = (words: string[]): SQL => sql`strip(to_tsvector('english', ${words.join(' ')}))`;

/** Its text holds all the words of one of these names. */
export function listingMentions(names: string[]): SQL {
  const queries = names.map((name) => sql`plainto_tsquery('english', ${wordsOf(name).join(' ')})`);
  return sql`${listings.search} @@ (${sql.join(queries, sql` || `)})`;
}

/** Rows of `word` and `stem`. A stop word has no stem. */
const withStems = (words: string[]) =>
  sql`select word, (tsvector_to_array(to_tsvector('english', word)))[1] as stem from unnest(${sql.param(words)}::text[]) word`;

export const learnWords = (work: Work, listingId: string, words: string[]) =>
  work.db.execute(sql`
    insert into search_words (word, stem, witness_id)
    select word, stem, ${listingId} from (${withStems(words)}) given
    where stem is not null and not exists (select from search_words w where w.word = given.word and w.uses >= ${COMMON_USES})
    order by word on conflict (word) do update set uses = search_words.uses + 1`);

/** After these listings changed or went, each word that they vouched for finds another listing or is forgotten. */
export async function releaseWords(work: Work, listingIds: string[]) {
  const ids = sql`${sql.param(listingIds)}::uuid[]`;
  await work.db.execute(sql`
    update search_words w set witness_id = coalesce(
      (with users as materialized (select id from listings where search @@ quote_literal(w.stem)::tsquery)
        select id from users where id <> all(${ids}) limit 1),
      witness_id)
    where witness_id = any(${ids})`);
  await work.db.execute(sql`delete from search_words where witness_id = any(${ids})`);
}

const stemsBegun = sql`(select array_agg(distinct stem) from (
  select w.stem from search_words w where w.word ~>=~ typed.word and w.word ~<~ (typed.word || chr(1114111))
  order by length(w.word), w.word limit ${MOST_EXPANSIONS}) begun)`;

// Swapping two letters of a short word leaves few trigrams in common, so such swaps are tried outright.
const stemsAlike = sql`(select array_agg(distinct stem) from (
  select w.stem from search_words w
  where length(typed.word) >= 4 and (w.word % typed.word or w.word = any(typed.swaps))
    and (levenshtein(w.word, typed.word) <= case when length(typed.word) >= 6 then 2 else 1 end or w.word = any(typed.swaps))
  order by case when w.word = any(typed.swaps) then 1 else levenshtein(w.word, typed.word) end fetch first 1 row with ties) alike)`;

/**
 * A tsquery of exact stems, or undefined for text without words.
 * A word that no listing uses stands for those that it begins, or else for those a typo or two away.
 */
export async function resolveSearch(work: Work, text: string) {
  const words = wordsOf(text).slice(0, MOST_QUERY_WORDS);
  if (words.length === 0) return undefined;
  const resolved = await queryRows<{ stop: boolean; stems: string[]; uses: number }>(
    work.db,
    sql`
    with typed as (
      select *, array(select overlay(word placing reverse(substr(word, at, 2)) from at) from generate_series(1, length(word) - 1) at) as swaps
      from (${withStems(words)}) given),
    meant as materialized (
      select stem is null as stop, coalesce(stem, word) || case when not exists (select from search_words w where w.stem = typed.stem)
        then coalesce(${stemsBegun}, ${stemsAlike}) end as stems from typed)
    select *, (select coalesce(sum(uses), 0)::int from search_words where stem = any(stems)) as uses from meant`,
  );
  // Stop words are dropped, unless that is all there is: "be" may be the start of "beets".
  const terms = resolved.every(({ stop }) => stop) ? resolved : resolved.filter(({ stop }) => !stop);
  return {
    query: terms.map(({ stems }) => `(${stems.map((stem) => `'${stem}'`).join(' | ')})`).join(' & '),
    rare: terms.some(({ uses }) => uses < COMMON_USES),
  };
}
