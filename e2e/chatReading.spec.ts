import {expect, test} from './support';
import {button, connect, send, twoColleagues} from './support/chats';
import {act, bubble, openChat, texts} from './support/conversation';

test('a message is copied, and its link opens in another tab', async ({
  company,
  openWindow,
}) => {
  const {mia, chat} = await twoColleagues(company);
  const {page} = await openWindow(mia, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const link = `${company.url}/app/profile`;
  await openChat(page, chat);
  await send(page, `Please check your own details here: ${link}`);

  await act(page, 'Please check', 'Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    `Please check your own details here: ${link}`,
  );

  const opened = page.context().waitForEvent('page');
  await texts(page).getByRole('link').click();
  await expect(await opened).toHaveURL(link);
});

test('an earlier page comes in without moving what is being read', async ({
  company,
  openWindow,
}) => {
  const {mia, chat} = await twoColleagues(company);
  const socket = await connect(company, mia);
  for (let note = 1; note <= 140; note++)
    await socket.say(chat.id, `Note ${note}.`);
  socket.close();
  const {page} = await openWindow(mia);
  await openChat(page, chat);
  await expect(bubble(page, 'Note 139.')).toBeInViewport();
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  await page.route('**/messages?*', async route => {
    await held;
    await route.continue();
  });

  const list = page.getByLabel('Messages', {exact: true});
  await expect(async () => {
    await page.mouse.move(300, 400);
    await page.mouse.wheel(0, -800);
    await expect(list.getByRole('progressbar')).toBeInViewport({
      timeout: 300,
      ratio: 1,
    });
    expect(await list.evaluate(node => node.scrollTop)).toBe(0);
  }).toPass({intervals: [50]});
  const beingRead = bubble(page, (await texts(page).nth(2).textContent())!);
  const before = await beingRead.boundingBox();

  release();
  await expect
    .poll(() => list.evaluate(node => node.scrollTop))
    .toBeGreaterThan(1000);
  await expect
    .poll(async () => (await beingRead.boundingBox())?.y)
    .toBeCloseTo(before!.y, -1);
});

test('by touch, a long press reacts and a swipe replies', async ({
  company,
  openWindow,
}) => {
  const {mia, chat} = await twoColleagues(company);
  const {page} = await openWindow(mia, {hasTouch: true, isMobile: true});
  await openChat(page, chat);
  await send(page, 'The van is loaded and ready to go');
  await expect(bubble(page, 'The van').getByRole('img')).toHaveAccessibleName(
    'Sent',
  );
  const screen = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: {x: number; y: number}[]
  ) => screen.send('Input.dispatchTouchEvent', {type, touchPoints});
  async function putFingerOnText() {
    const box = (await texts(page).boundingBox())!;
    const point = {x: box.x + 10, y: box.y + 10};
    await touch('touchStart', point);
    return point;
  }

  await putFingerOnText();
  const thumb = page.getByRole('checkbox', {name: '👍'});
  await expect(thumb).toBeVisible();
  await touch('touchEnd');
  await thumb.tap();
  await expect(button(page, '👍 1, including you')).toBeVisible();

  await expect(async () => {
    const {x, y} = await putFingerOnText();
    for (let step = 20; step <= 240; step += 20)
      await touch('touchMove', {x: x + step, y});
    await touch('touchEnd');
    await expect(button(page, 'Cancel reply')).toBeVisible({timeout: 2000});
  }).toPass();
});
