import { printAsync, printToFileAsync } from 'expo-print';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { phonePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

const createCodedError = (code: string) => Object.assign(new Error(code), { code });

it('renders on the given paper, whatever the system’s font scale is', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///1.pdf', numberOfPages: 1 });

  await phonePrinter.renderPdf('<p></p>', { width: 595, height: 842 });

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

it('converts the size of a JPEG to the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await phonePrinter.renderJpeg({ current: null }, { width: 1080, height: 1350 });

  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject(
    Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 },
  );
});

it('reports a closed iOS print dialog as a cancellation', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  expect(await phonePrinter.printPdf('file:///1.pdf')).toBe('cancelled');
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(phonePrinter.printPdf('file:///1.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
