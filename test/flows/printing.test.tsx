import { screen } from '@testing-library/react-native';

import { RENDER_TIMEOUT_MS } from '@/documents/createPdfFile';

import { doublePressButton, pressButton, selectOption } from '../actions/controlActions';
import { getPreview, renderKeepsakes } from '../actions/keepsakeActions';
import { purchasePlus } from '../actions/paywallActions';
import { readKeepsakeDocs } from '../databaseQueries';
import { createChildWithIncisor } from '../factories/seeds';
import { advanceTime } from '../renderApp';

const SECTIONS = ['Letters', 'Certificates', 'Book'] as const;

describe('on the free tier', () => {
  it.each(SECTIONS)('previews %s with the child’s name', async (section) => {
    await renderKeepsakes(section, { plan: 'none' });

    await pressButton('Open the preview');

    expect(screen.getByRole('heading', { name: 'Preview' })).toBeVisible();
    expect(getPreview()).toHaveTextContent(/Mila/);
  });

  it.each(['Print', 'Save PDF'])('opens the Paywall from %s', async (buttonName) => {
    const { printer } = await renderKeepsakes('Certificates', { plan: 'none' });

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeVisible();
    expect(printer.getRenderedDocuments()).toEqual([]);
  });

  it('prints after a purchase', async () => {
    const { printer } = await renderKeepsakes('Certificates', { plan: 'none' });
    await pressButton('Print');

    await purchasePlus();

    expect(printer.getPrintedUris()).toHaveLength(1);
  });
});

describe('the PDF', () => {
  it.each([
    ['Letters', 'letter'],
    ['Certificates', 'certificate'],
    ['Book', 'book'],
  ] as const)('from %s is recorded as a KeepsakeDoc', async (section, kind) => {
    const device = await renderKeepsakes(section);

    await pressButton('Save PDF');

    expect(await readKeepsakeDocs(device)).toMatchObject([{ kind }]);
  });

  it('has a valid file name for a child named A/B "Jr."', async () => {
    const children = [{ ...createChildWithIncisor(), name: 'A/B "Jr."' }];
    const { sharing } = await renderKeepsakes('Letters', { children });

    await pressButton('Save PDF');

    expect(sharing.getSharedFiles()).toMatchObject([
      { name: 'A-B-Jr-Letter-2024-06-15.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it.each([
    ['US', { width: 612, height: 792 }],
    ['IE', { width: 595, height: 842 }],
  ])('has the paper size of region %s', async (regionCode, expectedPageSize) => {
    const { printer } = await renderKeepsakes('Letters', { deviceLocale: { regionCode } });

    await pressButton('Print');

    expect(printer.getRenderedDocuments()[0]?.pageSize).toEqual(expectedPageSize);
  });

  it('is laid out again after the paper size is switched', async () => {
    const { printer } = await renderKeepsakes('Letters');
    await pressButton('Print');

    await pressButton('Paper size');
    await selectOption('A4');
    await pressButton('Print');

    expect(printer.getRenderedDocuments()[1]?.html).toContain('size: 595pt 842pt');
  });
});

describe('a print job', () => {
  it('runs once for a double tap', async () => {
    const { printer } = await renderKeepsakes('Letters');

    await doublePressButton('Print');

    expect(printer.getPrintedUris()).toHaveLength(1);
  });

  it('shows its progress', async () => {
    const { printer } = await renderKeepsakes('Letters');
    printer.setRenderDuration(1000);

    await pressButton('Print');
    expect(screen.getByRole('progressbar', { name: 'Making your PDF…' })).toBeVisible();

    await advanceTime(1000);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('opens no dialog when it is cancelled during the render', async () => {
    const { printer } = await renderKeepsakes('Letters');
    printer.setRenderDuration(5000);
    await pressButton('Print');

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(printer.getPrintedUris()).toEqual([]);
  });

  it('shows no error and records nothing when the dialog is cancelled', async () => {
    const device = await renderKeepsakes('Letters');
    device.printer.setPrintOutcome('cancelled');

    await pressButton('Print');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readKeepsakeDocs(device)).toEqual([]);
  });

  it('offers Retry after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { printer } = await renderKeepsakes('Letters');
    printer.setPrintOutcome('failed');
    await pressButton('Print');

    printer.setPrintOutcome('completed');
    await pressButton('Retry');

    expect(printer.getPrintedUris()).toHaveLength(1);
  });

  it('fails when the render exceeds its timeout', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { printer } = await renderKeepsakes('Letters');
    printer.setRenderDuration(2 * RENDER_TIMEOUT_MS);
    await pressButton('Print');

    await advanceTime(RENDER_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('waits for the render of a cancelled job before it starts its own', async () => {
    const { printer } = await renderKeepsakes('Letters');
    printer.setRenderDuration(5000);
    await pressButton('Print');
    await pressButton('Cancel');

    await pressButton('Print');
    expect(printer.getRenderedDocuments()).toHaveLength(1);

    await advanceTime(10_000);
    expect(printer.getRenderedDocuments()).toHaveLength(2);
  });
});
