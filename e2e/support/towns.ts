import { api, milesBetween, snapToGrid } from '@market/contract';
import { clientOf } from '../../server/test/client';

// Inland towns, so that a point some miles north of each is still in the US.
const ZIPS =
  `53703 50309 68508 66603 73102 72201 63101 37203 40507 43215 46204 30303 35203 39201 27601 29201 23219
  17101 12207 03301 25301 55401 58501 57501 59601 83702 82001 80202 87501 85004 84101 89501 95814 93721 97401 99201
  78701 75201 79401 32801 48933 67202 65806 57701 59101 81501 86001 79101 71101 38103 32301 37902 04401 14604`.split(
    /\s+/,
  );
const APART_MI = 110;

const used = [];

export async function nextTown(address) {
  for (let zip; (zip = ZIPS.shift());) {
    const { center, area } = await clientOf(address).call(api.getZip, { params: { zip } });
    if (used.some((other) => milesBetween(other, center) < APART_MI)) continue;
    used.push(center);
    return { zip, area, ...snapToGrid(center) };
  }
  throw new Error('The browser tests have used every town. Add ZIP codes.');
}
