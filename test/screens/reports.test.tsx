import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { shareAsync } from 'expo-sharing';
import { ReportExportButtons } from '@/components/reports/ReportExportButtons';
import { PartsProvider } from '@/lib/parts';
import { httpClient } from '@/services/http-client';

const mockFileContents = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (bytes) => mockFileContents.set(uri, bytes) };
  }),
}));

test('an exported report is written to a file and passed to the share sheet', async () => {
  const csvBytes = Uint8Array.from(Buffer.from('\uFEFFtalent_name\r\nZoë Müller\r\n'));
  jest.spyOn(axios, 'request').mockResolvedValue({
    data: csvBytes.buffer,
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="report.csv"',
    },
  });
  render(
    <PartsProvider parts={{ api: (token) => httpClient('https://shoal.example', token) }}>
      <ReportExportButtons filter={{ from: '2026-03-01', to: '2026-03-31' }} />
    </PartsProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Export totals CSV' }));

  const expectedUri = 'file:///cache/report.csv';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, expect.objectContaining({ mimeType: 'text/csv' })),
  );
  expect(mockFileContents.get(expectedUri)).toEqual(csvBytes);
});
