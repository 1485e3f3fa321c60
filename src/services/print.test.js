import { printAsync } from 'expo-print';

import print from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const buildError = (code) => Object.assign(new Error(code), { code });

test('resolves when the user cancels', async () => {
  printAsync.mockRejectedValue(buildError('ERR_PRINT_INCOMPLETE'));

  await expect(print.printHtml('<p></p>')).resolves.toBeUndefined();
});

test('rejects when the job fails', async () => {
  printAsync.mockRejectedValue(buildError('ERR_PRINTING_JOB_FAILED'));

  await expect(print.printHtml('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
