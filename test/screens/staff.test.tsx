import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { reportRoutes } from '@shoal/core/contract/reports';
import { act, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { createHttpClient } from '@/services/http-client';
import { createInMemoryServer } from '../stand-ins/api/server';
import {
  createAssignmentFixture,
  createPoolFixture,
  logHours,
  publishJob,
  submitWeekOf,
} from '../support/api-fixtures';
import { day } from '../support/sample-data';
import { renderApp } from './support/app';
import { device } from './support/device';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  setWindowDimensions,
  swipeFromLeftEdge,
} from './support/interactions';

const server = createInMemoryServer();

describe('the pipeline board', () => {
  let admin;

  beforeEach(async () => {
    const fixture = await createPoolFixture(server);
    admin = fixture.admin;
    const job = await publishJob(admin, fixture.pool, { end_date: day(30) });
    await admin.call(pipelineRoutes.add, { id: job.id, talent_id: fixture.talent.id });
    await renderApp(server, admin, `/board/${job.id}`);
  });

  test('updates the stage tabs before the response to a move', async () => {
    device.latencyMs = 60_000;

    await pressButton('Actions for Inês Araújo');
    await pressControl('menuitem', 'Move to Shortlisted');

    expect(screen.getByRole('tab', { name: /Shortlisted/ })).toHaveTextContent(/^1/);
  });

  test('keeps the stage tabs during a selection', async () => {
    await pressControl('checkbox', 'Select Inês Araújo');

    expect(screen.getByRole('tab', { name: /Shortlisted/ })).toBeOnTheScreen();
  });

  test('hides the search box and the stage tabs during a selection on a small phone with large text', async () => {
    act(() => setWindowDimensions({ width: 320, height: 568, fontScale: 2 }));
    expect(screen.getByLabelText('Search by name')).toBeOnTheScreen();

    await pressControl('checkbox', 'Select Inês Araújo');

    expect(screen.queryByLabelText('Search by name')).toBeNull();
    expect(screen.queryByRole('tab', { name: /Shortlisted/ })).toBeNull();
  });

  test("hires from a card's menu", async () => {
    await pressButton('Actions for Inês Araújo');
    await pressControl('menuitem', 'Hire');
    await enterText('Hourly rate', '21,50');
    await pressButton('Create assignment');

    expect(await admin.call(assignmentRoutes.list, {})).toMatchObject({ items: [{ hourly_rate: '21.50' }] });
  });

  test("nests the assignment creator in the candidate's modal, as iOS requires", async () => {
    await pressButton(/^Inês Araújo/);
    await pressButton('Hire');

    const [candidateModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(candidateModal).getByText('Create assignment')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  let job;

  beforeEach(async () => {
    const { admin, pool } = await createPoolFixture(server);
    job = await publishJob(admin, pool);
    await renderApp(server, admin);
    await pressControl('link', 'Jobs');
    await pressControl('tab', 'Open');
    await pressControl('link', /^Hull welder/);
  });

  test("from a job's board returns to that job", async () => {
    await pressControl('link', 'Pipeline');

    await pressButton('Back');

    expect(screen.getByText(job.description)).toBeOnTheScreen();
  });

  test('twice from the board returns to the filtered list', async () => {
    await pressControl('link', 'Pipeline');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getPathnameWithParams()).toBe('/jobs?status=open');
  });

  test("with the platform's own control returns from a job to the list", async () => {
    await (Platform.OS === 'android'
      ? pressAndroidBack()
      : swipeFromLeftEdge(screen.getByText(job.description)));

    expect(screen.getPathname()).toBe('/jobs');
  });
});

test('an exported report opens the share sheet', async () => {
  const { admin, talent, assignment } = await createAssignmentFixture(server);
  await submitWeekOf(talent, await logHours(talent, assignment, '8'));
  await renderApp(server, admin, '/reports');

  await pressButton('Export totals CSV');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('the HTTP client writes a download to a file in the cache directory', async () => {
  const csvBytes = Uint8Array.from(Buffer.from('\uFEFFtalent_name\r\nZoë Müller\r\n'));
  jest.spyOn(axios, 'request').mockResolvedValueOnce({
    data: csvBytes.buffer,
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="report.csv"',
    },
  });

  const { uri } = await createHttpClient('https://shoal.example', 'token').download(reportRoutes.linesCsv, {
    from: day(-7),
    to: day(),
  });

  expect(uri).toBe(new File(Paths.cache, 'report.csv').uri);
  expect(await new File(uri).bytes()).toEqual(csvBytes);
});
