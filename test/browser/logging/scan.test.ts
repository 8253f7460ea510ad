import type { Page } from '@playwright/test';
import { describe, test } from 'vitest';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import {
  BLANK_PHOTO,
  expectEatenKcal,
  expectServerMeals,
  getField,
  getItemCards,
  getSaveButton,
  scanPhoto,
} from './loggingSupport';
import { createPlateAnalysis, createDetectedItem } from './plateAnalysis';

const ANALYSE_URL = '**/meals/analyse';
const { openSignedIn } = setUpBrowserTests();

function stubAnalysis(page: Page, json = createPlateAnalysis()) {
  return page.route(ANALYSE_URL, route => route.fulfill({ json }));
}

/** The page's clock does not drive XMLHttpRequest, so this turns a 30 s timeout into 2 s. */
function shortenRequestTimeout(page: Page) {
  return page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.timeout = this.timeout === 30_000 ? 2000 : this.timeout;
      send.call(this, body);
    };
  });
}

async function openPlateReview() {
  const session = await openSignedIn();
  await stubAnalysis(session.page);
  await scanPhoto(session.phone);
  await getSaveButton(session.phone).waitFor();
  return session;
}

describe('with the local Api', () => {
  test("acceptance check 3: a scanned meal raises Today's totals by its own", async () => {
    const { phone } = await openSignedIn({ usesLocalApi: true });
    await scanPhoto(phone);
    await expect(getItemCards(phone)).toContainText(/120 kcal.*Protein 4 g · Carbs 20 g · Fat 3 g/);
    await getSaveButton(phone).click();
    await expectEatenKcal(phone, 120);
    await expect(phone.getText('4 / 96 g')).toBeVisible();
  });

  test('acceptance check 4: a quantity of 2 doubles the energy and every macro', async () => {
    const { phone } = await openSignedIn({ usesLocalApi: true });
    await scanPhoto(phone);
    await getField(phone, 'Quantity of Roti').fill('2');
    await expect(getItemCards(phone)).toContainText(
      /240 kcal.*Protein 8 g · Carbs 40 g · Fat 6 g · Fiber 6 g/,
    );
  });
});

describe('without a result', () => {
  test('acceptance check 7: Scan says offline that it needs a connection', async () => {
    const { phone } = await openSignedIn();
    await phone.setOffline(true);
    await phone.getButton('Scan').click();
    await expect(phone.getText('Scanning needs a connection')).toBeVisible();
  });

  test('a photo taken offline waits for Review and keeps its capture time', async () => {
    const { phone, page } = await openSignedIn();
    await stubAnalysis(page);
    await phone.setOffline(true);
    await phone.getButton('Scan').click();
    await phone.getButton('Take it now, analyse later').click();
    await phone.chooseFile(phone.getButton('Take photo'), BLANK_PHOTO);
    await phone.getText('Waiting for a connection').waitFor();
    await phone.getTab('Today').click();
    await page.clock.fastForward('07:00:00');
    await phone.setOffline(false);
    await phone.getButton('Review').waitFor();
    await expectEatenKcal(phone, 0);
    await phone.getButton('Review').click();
    await expect(phone.getButton(/^Change date and time, Today, 1:0\d pm/)).toBeVisible();
  });

  test('a 5xx leaves the photo queued with a retry, also after a restart', async () => {
    const { phone, page } = await openSignedIn();
    await page.route(ANALYSE_URL, route => route.fulfill({ status: 503 }));
    await scanPhoto(phone);
    await phone.getText('Katori is having trouble').waitFor();
    await page.reload();
    await stubAnalysis(page);
    await phone.getButton('Retry').click();
    await expect(phone.getButton('Review')).toBeVisible();
  });

  test('a failed photo is analysed again after a reconnection', async () => {
    const { phone, page } = await openSignedIn();
    await page.route(ANALYSE_URL, route => route.abort());
    await scanPhoto(phone);
    await phone.getButton('Keep for later').click();
    await phone.setOffline(true);
    await phone.getText('Waiting for a connection').waitFor();
    await stubAnalysis(page);
    await phone.setOffline(false);
    await expect(phone.getButton('Review')).toBeVisible();
  });

  test('30 seconds without an answer fail the scan, and a retry opens Review', async () => {
    const { phone, page } = await openSignedIn();
    await page.route(ANALYSE_URL, () => {});
    await shortenRequestTimeout(page);
    await scanPhoto(phone);
    await phone.getText('That took too long').waitFor();
    await stubAnalysis(page);
    await phone.getButton('Retry').click();
    await expect(getItemCards(phone)).toHaveCount(2);
  });

  test('a photo without food offers typing', async () => {
    const { phone, page } = await openSignedIn();
    await stubAnalysis(page, { ...createPlateAnalysis(), photoKey: null, items: [], sides: [] });
    await scanPhoto(phone);
    await phone.getText("Couldn't find food — try again or type it").waitFor();
    await phone.getButton('Type it').click();
    await expect(getField(phone, 'What did you eat?')).toBeFocused();
  });

  test('a denied camera offers the gallery and the system settings', async () => {
    const { phone } = await openSignedIn({ deniedPermissions: ['camera'] });
    await phone.getButton('Scan').click();
    await phone.getButton('Take a photo').click();
    await phone.getButton('Open settings').click();
    expect(await phone.getOpenedSettingsCount()).toBe(1);
    await expect(phone.getButton('Choose from gallery')).toBeVisible();
  });
});

describe('reviewing a plate', () => {
  test('one tap swaps a flagged item for an alternative, in the same region', async () => {
    const { phone, user } = await openPlateReview();
    await phone.getText('42% · Please check').waitFor();
    await phone.getButton('Change to Sambar').click();
    await getSaveButton(phone).click();
    await expectServerMeals(user).toMatchObject([
      { items: [{ foodId: 'roti' }, { foodId: 'sambar', edited: true, region: { x: 0.6 } }] },
    ]);
  });

  test('one tap adds a likely side', async () => {
    const { phone } = await openPlateReview();
    await phone.getButton('Add Curd').click();
    await expect(getItemCards(phone)).toContainText(['Roti', 'Dal', 'Curd']);
  });

  test('a tap on the photo sends that point and lists its food first', async () => {
    const { phone, page } = await openPlateReview();
    const json = { item: createDetectedItem('curd', 0.7, 0.2) };
    await page.route('**/meals/analyse-point', route => route.fulfill({ json }));
    await phone.getButton(/Missed a food/).click();
    const photo = (await page.getByLabel('Photo of the meal').last().boundingBox())!;
    const [request] = await Promise.all([
      page.waitForRequest('**/meals/analyse-point'),
      page.mouse.click(photo.x + photo.width * 0.25, photo.y + photo.height * 0.6),
    ]);
    expect(request.postDataJSON()).toMatchObject({
      x: expect.closeTo(0.25, 1),
      y: expect.closeTo(0.6, 1),
    });
    await expect(getItemCards(phone)).toContainText(['Curd', 'Roti', 'Dal']);
  });

  test('a correction survives a restart', async () => {
    const { phone, page } = await openPlateReview();
    await phone.getButton('Change to Sambar').click();
    // Today, underneath Review, lists the draft as it is stored.
    await page.getByText('Roti, Sambar').first().waitFor({ state: 'attached' });
    await page.reload();
    await phone.getButton('Review').click();
    await expect(getField(phone, 'Quantity of Sambar')).toBeVisible();
  });

  test('undoing the save returns the photo to the unlogged list', async () => {
    const { phone } = await openPlateReview();
    await getSaveButton(phone).click();
    await phone.getButton('Undo').click();
    await expectEatenKcal(phone, 0);
    await expect(phone.getButton('Review')).toBeVisible();
  });
});
