import { DRAFT_LIMITS, DRAFT_REFUSALS, UNREADABLE_PHOTO } from '@market/contract';
import { Refused } from '../../../platform/http/refusals';
import { FairQueue, packVector, QueueFull, squashedFor, type PictureModel } from '../../../platform/models';
import { defineResource } from '../../../platform/resources';
import type { Services } from '../../../platform/work';
import { goods } from '../goods';
import { isSure, judge, needsSecondOpinion, type GoodsSeen } from './judgment';
import { labelsFor } from './labels';
import { ModelKeeper, type DraftingStatus } from './model-keeper';
import { createScorer } from './scorer';

export interface GoodsSighting extends GoodsSeen {
  sure: boolean;
  /** The photo's packed vector, for telling like photos. */
  look: string;
}
export type Sighting = GoodsSighting | { kind: 'other' | 'writing' };

export interface Recognizer {
  /** Fetches and loads the models in the background. */
  start(): void;
  status(): DraftingStatus;
  /** Throws a refusal when it is busy, has no model, or fails. */
  recognize(sellerId: string, photo: Buffer): Promise<Sighting>;
  close(): Promise<void>;
}

const QUEUE_LIMITS = { waiting: 120, waitingPerOwner: 2 * DRAFT_LIMITS.batch, timeoutMs: 30_000 };

const noModel = (status: DraftingStatus) =>
  status === 'loading'
    ? new Refused(503, DRAFT_REFUSALS.loading, 'Drafting is still starting up. Try again in a minute.', {
        retryAfterSeconds: 5,
      })
    : new Refused(
        503,
        DRAFT_REFUSALS.unavailable,
        'Drafting is not available on this server right now. You can still write the listing yourself.',
      );

function createRecognizer(services: Services): Recognizer {
  const { settings, log } = services;
  const scorer = createScorer(labelsFor(goods.of(services).items));
  const models = new ModelKeeper(settings, log);
  const queue = new FairQueue(QUEUE_LIMITS);
  if (scorer.unembedded > 0)
    log.warn(
      `${scorer.unembedded} new or changed names cannot be recognized until "npm run vectors" has run`,
    );

  async function consult(base: PictureModel, pixels: Uint8Array, photo: Buffer): Promise<Sighting> {
    const first = await base.embed(pixels);
    const baseScores = scorer.scores('base', first.vector);
    let judgment = judge(scorer.labels, baseScores);
    const large = needsSecondOpinion(judgment) ? models.loaded('large') : undefined;
    const second = await large?.embed(await squashedFor('large', photo));
    if (second) judgment = judge(scorer.labels, baseScores, scorer.scores('large', second.vector));
    log.debug({ passesMs: [first, second].flatMap((pass) => pass?.milliseconds ?? []) }, 'Looked at a photo');
    return judgment.kind === 'goods'
      ? { ...judgment, sure: isSure(judgment), look: packVector(first.vector) }
      : judgment;
  }

  return {
    start: () => models.start(),
    status: () => models.status(),
    close: () => models.close(),

    async recognize(sellerId, photo) {
      const base = models.loaded('base');
      if (!base) throw noModel(models.status());
      try {
        if (!queue.hasRoomFor(sellerId)) throw new QueueFull();
        // Decoded while earlier photos are with the model.
        const pixels = await squashedFor('base', photo);
        return await queue.run(sellerId, () => consult(base, pixels, photo));
      } catch (err) {
        if (err instanceof QueueFull) {
          throw new Refused(429, DRAFT_REFUSALS.busy, 'Many photos are being read. Try again in a moment.', {
            retryAfterSeconds: 3,
          });
        }
        log.error({ err }, 'The model failed on a photo');
        throw new Refused(422, DRAFT_REFUSALS.failed, UNREADABLE_PHOTO);
      }
    },
  };
}

export const recognizer = defineResource(createRecognizer, (open) => open.close());
