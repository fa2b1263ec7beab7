import { alarmsScene, iconsScene, teamScene } from './scenes';
import { writeSideBySide } from './side-by-side';
import { STAFF } from '../sample/staff';
import { serveBuiltPreview } from '../stage/built-preview';
import { launchChromium, openPhone, signIn } from '../stage/chromium';
import { startMapleCourt } from '../stage/maple-court';

const PICTURES = [
  { name: 'alarms', scene: alarmsScene },
  { name: 'team', scene: teamScene },
  { name: 'icons', scene: iconsScene, columns: 7 },
];

async function run() {
  const preview = await serveBuiltPreview();
  const browser = await launchChromium();

  for (const { name, scene, columns } of PICTURES) {
    const court = await startMapleCourt(preview.url);
    try {
      const phone = await openPhone(browser, preview.url);
      await signIn(phone, court.serverUrl, STAFF.jo);
      await writeSideBySide(browser, name, await scene(phone, court), columns);
      await phone.close();
    } finally {
      await court.close();
    }
  }

  await browser.close();
  await preview.close();
}

void run();
