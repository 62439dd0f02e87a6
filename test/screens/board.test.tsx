import { expect, jest, test } from '@jest/globals';
import { companyRoutes } from '@shoal/core/contract/companies';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { Board } from '@/components/pipeline/Board';
import { PartsProvider } from '@/lib/parts';

jest.mock('@/stores/session', () => ({ useSession: () => null, useUser: () => ({ id: 'recruiter' }) }));

const JOB = {
  id: 'job',
  title: 'Hull welder',
  status: 'open',
  openings: 1,
  filled: 0,
  start_date: '2031-03-03',
};
const CARD = {
  id: 'card',
  talent_id: 'talent',
  talent_name: 'Ana Lopes',
  stage: 'sourced',
  fit_score: 80,
  has_account: true,
  note_count: 0,
  updated_at: '2031-03-01T09:00:00.000Z',
};

const RESPONSES = new Map<object, object>([
  [pipelineRoutes.counts, { sourced: 1, interested: 0, shortlisted: 0, offered: 0, hired: 0, rejected: 0 }],
  [pipelineRoutes.list, { items: [CARD], next_cursor: null }],
  [pipelineRoutes.get, CARD],
  [companyRoutes.get, { currency: 'EUR', time_zone: 'UTC' }],
]);

/** A request for a route that is not in `RESPONSES` stays pending. */
function renderBoard() {
  const client = { call: async (route) => RESPONSES.get(route) ?? new Promise(() => {}) };
  const parts = { api: () => client };
  const queryClient = new QueryClient();
  renderRouter({
    index: () => (
      <PartsProvider parts={parts}>
        <QueryClientProvider client={queryClient}>
          <Board job={JOB} />
        </QueryClientProvider>
      </PartsProvider>
    ),
  });
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('a move from the card menu updates the stage tabs before the response', async () => {
  renderBoard();

  await pressControl('Actions for Ana Lopes');
  await pressControl('Move to Shortlisted', 'menuitem');

  expect(await screen.findByRole('tab', { name: /Shortlisted/ })).toHaveTextContent(/^1/);
});

test("the assignment creator is nested in the candidate's modal, as iOS requires", async () => {
  renderBoard();

  await pressControl(/^Ana Lopes/);
  await pressControl('Hire');

  const [candidateModal] = screen.UNSAFE_getAllByType(Modal);
  expect(await within(candidateModal).findByText('Create assignment')).toBeOnTheScreen();
});
