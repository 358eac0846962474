import {chromium} from '@playwright/test';
import {parseArgs} from 'node:util';
import sharp from 'sharp';

import {PHONE, launchOptions} from './support/chromium';
import {watchForProblems} from './support/problems';
import {DEMO_CODE, startServer} from './support/server';
import {askForCode, enterCode, expectSignedIn} from './support/signIn';

// What follows a # is tapped once the page is there.
const README_SCREENS = [
  '/app/',
  '/app/chats#Harbour Road store',
  '/app/tasks',
  '/app/tasks#Restock the cereal aisle',
];
const SCALE = 2;
const GAP = 24;

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    as: {type: 'string', default: 'marco@example.com'},
    path: {type: 'string', multiple: true, default: README_SCREENS},
    width: {type: 'string', default: String(PHONE.viewport.width)},
  },
});
const [file = 'docs/screens.png'] = positionals;

const browser = await chromium.launch(launchOptions());
const demo = await startServer({args: ['demo']});
try {
  const page = await browser.newPage({
    ...PHONE,
    viewport: {...PHONE.viewport, width: Number(values.width)},
    deviceScaleFactor: SCALE,
    baseURL: demo.url,
  });
  watchForProblems(page.context(), console.error);
  await page.goto('/app/');
  await askForCode(page, values.as);
  await enterCode(page, DEMO_CODE);
  await expectSignedIn(page);
  await page.context().grantPermissions(['notifications']);

  const pictures = [];
  for (const [path = '', tapped] of values.path.map(screen =>
    screen.split('#'),
  )) {
    await page.goto(path, {waitUntil: 'networkidle'});
    if (tapped) await page.getByText(tapped).first().click();
    await page.mouse.move(0, 0);
    // Photos are fetched, stored and faded in after the page falls quiet.
    await page.waitForTimeout(3000);
    pictures.push(await page.screenshot({animations: 'disabled'}));
  }
  const joining = {
    across: pictures.length,
    shim: GAP * SCALE,
    background: '#E5E5E5',
  };
  await (
    pictures.length > 1 ? sharp(pictures, {join: joining}) : sharp(pictures[0])
  )
    .png({palette: true})
    .toFile(file);
  console.log(`Saved ${file}`);
} catch (error) {
  console.error(error, `\nThe demo printed:\n${demo.output()}`);
  process.exitCode = 1;
} finally {
  await browser.close();
  await demo.dispose();
}
