import { writeFile } from 'node:fs/promises';
import { CATCH_PICTURES, getPicturePath } from '../dev/sampleData/catchPictures';
import { renderCatchPicture } from '../dev/sampleData/illustration/renderCatchPicture';
import { createRandom } from '../dev/sampleData/random';

const SEED = 1;

async function main(): Promise<void> {
  const random = createRandom(SEED);
  for (const picture of CATCH_PICTURES) {
    await writeFile(getPicturePath(picture), await renderCatchPicture(picture, random));
  }
}

void main();
