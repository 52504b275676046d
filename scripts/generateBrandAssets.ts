import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderIcons } from './brandAssets/renderIcons';
import { synthesizeBiteAlarm } from './brandAssets/synthesizeBiteAlarm';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

async function main(): Promise<void> {
  await renderIcons(path.join(ASSETS_DIRECTORY, 'images'));
  await writeFile(path.join(ASSETS_DIRECTORY, 'sounds/bite_alarm.wav'), synthesizeBiteAlarm());
}

void main();
