import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createLetterBody } from '@/documents/letterText';
import { MAX_NAME_LENGTH } from '@/domain/child';
import { type FairyGift, MAX_PRESENT_TEXT_LENGTH } from '@/domain/gift';
import type { Keepsake, KeepsakeOptions } from '@/domain/keepsake';
import {
  CERTIFICATE_TEMPLATE_IDS,
  LETTER_TEMPLATE_IDS,
  MAX_LETTER_LENGTH,
} from '@/domain/keepsakeDoc';
import { LANGUAGES } from '@/domain/language';
import { PAPER_SIZES, TOOTH_CHARACTERS } from '@/domain/settings';
import { MAX_STORY_LENGTH } from '@/domain/tooth';
import { TOOTH_COUNT } from '@/domain/toothPositions';
import { createLocalization } from '@/i18n/localization';
import { EMPTY_LOCALE } from '@test/factories/deviceLocales';
import {
  createBook,
  createCertificate,
  createLetter,
  createLostRecord,
} from '@test/factories/keepsakes';
import { createChildRow } from '@test/factories/rows';

import { test } from './fixtures';
import { composeHtml } from './keepsakes/composeHtml';
import { findPageFaults } from './keepsakes/findPageFaults';
import { printPageTexts } from './keepsakes/printPageTexts';

const WIDEST_CHILD = createChildRow('W'.repeat(MAX_NAME_LENGTH));
const WIDEST_GIFT: FairyGift = {
  id: 'gift',
  toothId: 'tooth',
  type: 'present',
  amountMinor: null,
  currency: null,
  presentText: 'W'.repeat(MAX_PRESENT_TEXT_LENGTH),
  letterDocId: null,
};
/** Prose, wide glyphs, words that waste half of each line, and more line breaks than fit. */
const TEXT_PATTERNS = [
  'She bit an apple and out it came. ',
  'W',
  '乳牙',
  '🦷',
  'Щука ',
  `${'W'.repeat(33)} `,
  'a\n\n',
];

function repeatToLength(pattern: string, length: number): string {
  return Array.from(pattern.repeat(length)).slice(0, length).join('');
}

function listSinglePageKeepsakes(options: KeepsakeOptions): Keepsake[] {
  const { t } = createLocalization(options.language, EMPTY_LOCALE);
  const record = createLostRecord(TOOTH_COUNT, { isLostDateApproximate: true });
  const fields = { ...options, child: WIDEST_CHILD, record };
  const textOptions = { ...options, childName: WIDEST_CHILD.name, remainingCount: 1 };
  return [
    ...LETTER_TEMPLATE_IDS.map((templateId) =>
      createLetter({
        ...fields,
        templateId,
        body: createLetterBody(t, { ...textOptions, templateId }),
      }),
    ),
    ...CERTIFICATE_TEMPLATE_IDS.map((templateId) => createCertificate({ ...fields, templateId })),
  ];
}

function createAllRecords(getFields: (index: number) => Parameters<typeof createLostRecord>[1]) {
  return Array.from({ length: TOOTH_COUNT }, (_, index) => ({
    ...createLostRecord(index + 1, getFields(index)),
    gifts: [WIDEST_GIFT],
  }));
}

/** Checks the page count, and that no page is blank and no text is clipped. */
async function expectIntactPages(page: Page, keepsake: Keepsake, expectedPageCount: number) {
  const description = `${keepsake.templateId}, ${keepsake.toothCharacter}`;
  await page.setContent(await composeHtml(keepsake));
  const pageTexts = await printPageTexts(page, keepsake.paperSize);

  expect(pageTexts, description).toHaveLength(expectedPageCount);
  expect(pageTexts, description).not.toContain('');
  expect(await page.evaluate(findPageFaults), description).toEqual([]);
}

for (const paperSize of PAPER_SIZES) {
  test.describe(`on ${paperSize} paper`, () => {
    for (const language of LANGUAGES) {
      test(`every letter and certificate is one page in ${language}`, async ({ page }) => {
        for (const toothCharacter of TOOTH_CHARACTERS) {
          for (const keepsake of listSinglePageKeepsakes({ paperSize, language, toothCharacter })) {
            await expectIntactPages(page, keepsake, 1);
          }
        }
      });
    }

    test('the longest edited letter is one page', async ({ page }) => {
      for (const pattern of TEXT_PATTERNS) {
        const body = repeatToLength(pattern, MAX_LETTER_LENGTH);
        await expectIntactPages(page, createLetter({ paperSize, body }), 1);
      }
    });

    test('a book of twenty longest stories is 21 pages', async ({ page }) => {
      const stories = TEXT_PATTERNS.map((pattern) => repeatToLength(pattern, MAX_STORY_LENGTH));
      const records = createAllRecords((index) => ({
        story: stories[index % stories.length],
        photoCount: index % 5,
      }));

      await expectIntactPages(page, createBook({ paperSize, child: WIDEST_CHILD, records }), 21);
    });
  });
}

test('no text in a book is clipped in any language', async ({ page }) => {
  const records = createAllRecords(() => ({ isLostDateApproximate: true }));
  for (const language of LANGUAGES) {
    await page.setContent(await composeHtml(createBook({ language, records })));

    expect(await page.evaluate(findPageFaults), language).toEqual([]);
  }
});

test('a book of three teeth has a cover and three pages in date order', async ({ page }) => {
  const records = [1, 2, 3].map((ordinal) => createLostRecord(ordinal, { photoCount: 1 }));
  await page.setContent(await composeHtml(createBook({ records })));

  expect(await printPageTexts(page, 'a4')).toEqual([
    expect.stringContaining('Mila My Tooth Book'),
    expect.stringContaining('September 11, 2024'),
    expect.stringContaining('September 12, 2024'),
    expect.stringContaining('September 13, 2024'),
  ]);
});

test('a story prints as it was typed', async ({ page }) => {
  const story = '乳牙 Зуб 🦷 <3 <b>&amp;';
  await page.setContent(
    await composeHtml(createBook({ records: [createLostRecord(1, { story })] })),
  );

  const [, toothPageText] = await printPageTexts(page, 'a4');

  expect(toothPageText).toContain(story);
});

test('a book with four photos of every tooth is under 20 MB of HTML', async () => {
  const html = await composeHtml(
    createBook({ records: createAllRecords(() => ({ photoCount: 4 })) }),
  );

  expect(html.match(/<img/g)).toHaveLength(81);
  expect(Buffer.byteLength(html)).toBeLessThan(20_000_000);
});

test('the HTML in the preview prints as the book of the sample family', async ({
  app,
  context,
}) => {
  await app.loadSampleFamily();
  await app.openTab('Keepsakes');
  await app.openTab('Book');
  await app.pressButton('Open the preview');
  const html = await app.page.getByTitle('Preview', { exact: true }).getAttribute('srcdoc');

  const printPage = await context.newPage();
  await printPage.setContent(html ?? '');

  expect(await printPageTexts(printPage, 'letter')).toEqual([
    expect.stringContaining('Mila My Tooth Book'),
    expect.stringContaining('Lower left central incisor'),
    expect.stringContaining('Lower right central incisor'),
    expect.stringContaining('Lower left lateral incisor'),
    expect.stringContaining('Upper right central incisor'),
  ]);
});

test('a shared card is a JPEG of 1080 by 1350 pixels', async ({ app, page }) => {
  await app.loadSampleFamily();
  await app.openTab('Keepsakes');
  const download = page.waitForEvent('download');

  await app.pressButton('Share card');

  const metadata = await sharp(await (await download).path()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
});
