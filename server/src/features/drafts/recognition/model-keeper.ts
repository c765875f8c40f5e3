import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import {
  ensureNetwork,
  MODEL_SIZES,
  openPictureModel,
  RELEASES,
  type ModelSize,
  type PictureModel,
} from '../../../platform/models';
import type { Settings } from '../../../platform/settings';

export type DraftingStatus = 'ready' | 'loading' | 'unavailable';
type ModelSettings = Pick<Settings, 'MODEL_DIR' | 'MODEL_THREADS' | 'LARGE_MODEL'>;

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 30 * 60_000;

const sizesWanted = ({ LARGE_MODEL }: ModelSettings) =>
  MODEL_SIZES.filter((size) => size === 'base' || LARGE_MODEL);

/** One core is left for requests, and a single photo gains little from more than four. */
export const modelThreads = ({ MODEL_THREADS }: ModelSettings) =>
  MODEL_THREADS ?? Math.max(1, Math.min(4, availableParallelism() - 1));

function progressInTenths(size: ModelSize, say: (line: string) => void) {
  const megabytes = Math.round(RELEASES[size].pins.picture.bytes / 1e6);
  let told = -1;
  return (share: number) => {
    const tenths = Math.floor(share * 10);
    if (tenths !== told) say(`Downloading the ${size} drafting model (${megabytes} MB): ${tenths * 10}%`);
    told = tenths;
  };
}

/** Fills `MODEL_DIR` ahead of the first start, or for a server that has no internet. */
export async function fetchDraftingModels(settings: ModelSettings, say: (line: string) => void) {
  for (const size of sizesWanted(settings)) {
    await ensureNetwork(
      settings.MODEL_DIR,
      { size, tower: 'picture', precision: '8-bit' },
      { onProgress: progressInTenths(size, say) },
    );
    say(`The ${size} drafting model is in ${settings.MODEL_DIR}`);
  }
}

/** Brings the models in, the small one first, and keeps trying for one that cannot be had. */
export class ModelKeeper {
  private readonly models = new Map<ModelSize, PictureModel>();
  private readonly stopping = new AbortController();
  private loading: Promise<void> | undefined;
  private failed = false;

  constructor(
    private readonly settings: ModelSettings,
    private readonly log: Logger,
  ) {}

  start() {
    this.loading ??= this.loadAll();
  }

  loaded(size: ModelSize) {
    return this.models.get(size);
  }

  status(): DraftingStatus {
    if (this.failed) return this.models.has('base') ? 'ready' : 'unavailable';
    return this.models.size === sizesWanted(this.settings).length ? 'ready' : 'loading';
  }

  async close() {
    this.stopping.abort();
    await this.loading;
    await Promise.all([...this.models.values()].map((model) => model.close()));
  }

  private async loadAll() {
    for (const size of sizesWanted(this.settings)) {
      for (
        let wait = FIRST_RETRY_MS;
        !this.stopping.signal.aborted && !(await this.tryToLoad(size));
        wait *= 2
      ) {
        await sleep(Math.min(wait, LONGEST_RETRY_MS), undefined, { signal: this.stopping.signal }).catch(
          () => undefined,
        );
      }
    }
  }

  private async tryToLoad(size: ModelSize) {
    const { settings, log, stopping } = this;
    const onProgress = progressInTenths(size, (line) => log.info(line));
    try {
      const options = {
        modelDir: settings.MODEL_DIR,
        threads: modelThreads(settings),
        signal: stopping.signal,
        onProgress,
      };
      this.models.set(size, await openPictureModel(size, options));
      log.info(`The ${size} drafting model is ready`);
    } catch (err) {
      if (!stopping.signal.aborted)
        log.error({ err }, `The ${size} drafting model could not be had. It will be tried again`);
    }
    this.failed = !this.models.has(size);
    return !this.failed;
  }
}
