import { SiglipNetwork } from './network';
import { RELEASES, type ModelSize, type Precision, type Tower } from './releases';
import { weightsIn } from './weights';

export interface BuildTask {
  size: ModelSize;
  tower: Tower;
  precision: Precision;
  headerPath: string;
  partPath: string;
  networkPath: string;
}

export default function buildNetwork({
  size,
  tower,
  precision,
  headerPath,
  partPath,
  networkPath,
}: BuildTask) {
  const release = RELEASES[size];
  new SiglipNetwork(networkPath, release, precision, weightsIn(release, tower, headerPath, partPath)).write(
    tower,
  );
}
