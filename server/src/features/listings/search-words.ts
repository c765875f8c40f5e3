import { categoryOf, plainWords } from '@market/contract';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows } from '../../platform/db/database';
import type { Work } from '../../platform/work';
import type { ListingRow } from './row';
import { listings } from './tables';

const MOST_QUERY_WORDS = 10;
const MOST_EXPANSIONS = 12;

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
    select word, stem, ${listingId} from (${withStems(words)}) given where stem is not null
    on conflict do nothing`);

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

/**
 * A tsquery of exact stems, or undefined for text without words.
 * A word that no listing uses stands for those that it begins, or else for those a typo or two away.
 */
export async function resolveSearch(work: Work, text: string): Promise<string | undefined> {
  const words = wordsOf(text).slice(0, MOST_QUERY_WORDS);
  if (words.length === 0) return undefined;
  const resolved = await queryRows<{ word: string; stem: string | null; others: string[] | null }>(
    work.db,
    sql`
    select word, stem, case when exists (select from search_words w where w.stem = typed.stem) then null else coalesce(
      (select array_agg(distinct stem) from (
        select w.stem from search_words w where w.word ~>=~ typed.word and w.word ~<~ (typed.word || chr(1114111))
        order by length(w.word), w.word limit ${MOST_EXPANSIONS}) begun),
      (select array_agg(distinct stem) from (
        select w.stem from search_words w
        where length(typed.word) >= 4 and w.word % typed.word
          and levenshtein(w.word, typed.word) <= case when length(typed.word) >= 5 then 2 else 1 end
        order by levenshtein(w.word, typed.word) fetch first 1 row with ties) alike)) end as others
    from (${withStems(words)}) typed`,
  );
  // Stop words are dropped, unless that is all there is: "be" may be the start of "beets".
  const meant = resolved.some(({ stem }) => stem) ? resolved.filter(({ stem }) => stem) : resolved;
  return meant
    .map(
      ({ word, stem, others }) =>
        `(${[stem ?? word, ...(others ?? [])].map((term) => `'${term}'`).join(' | ')})`,
    )
    .join(' & ');
}
