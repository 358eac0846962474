import {chromium} from '@playwright/test';
import {parseArgs} from 'node:util';

import {PHONE, launchOptions} from './support/chromium';
import {watchForProblems} from './support/problems';
import {DEMO_CODE, startServer} from './support/server';
import {askForCode, enterCode, expectSignedIn} from './support/signIn';

const USAGE =
  'Usage: npm run screenshot -- [--as EMAIL] [--path /app/…] [--width 390] FILE.png';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    as: {type: 'string'},
    path: {type: 'string', default: '/app/'},
    width: {type: 'string', default: String(PHONE.viewport.width)},
  },
});
const [file] = positionals;
const width = Number(values.width);
if (!file || !(width > 0)) {
  console.error(USAGE);
  process.exit(1);
}

const browser = await chromium.launch(launchOptions());
const demo = await startServer({args: ['demo']});
try {
  const page = await browser.newPage({
    ...PHONE,
    viewport: {...PHONE.viewport, width},
    deviceScaleFactor: 2,
    baseURL: demo.url,
  });
  watchForProblems(page.context(), console.error);
  if (values.as) {
    await page.goto('/app/');
    await askForCode(page, values.as);
    await enterCode(page, DEMO_CODE);
    await expectSignedIn(page);
  }
  await page.goto(values.path, {waitUntil: 'networkidle'});
  await page.screenshot({path: file, animations: 'disabled'});
  console.log(`Saved ${file}`);
} catch (error) {
  console.error(error, `\nThe demo printed:\n${demo.output()}`);
  process.exitCode = 1;
} finally {
  await browser.close();
  await demo.dispose();
}
