import { addDays } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import { isInWeek } from '@shoal/core/rules/timesheets';
import { expect } from 'vitest';
import { Random } from '../../../tools/random';
import {
  CAPTIVE_PORTAL,
  createErrorTransport,
  FakeDevice,
  OFFLINE,
  ONLINE,
  RESPONSE_LOST,
} from './fake-device';

const WEEK_STARTS = ['2026-03-02', '2026-03-09'];
const ACTIONS_PER_HISTORY = 40;
const FAULTY_TRANSPORTS = [
  OFFLINE,
  RESPONSE_LOST,
  RESPONSE_LOST,
  RESPONSE_LOST,
  CAPTIVE_PORTAL,
  ...[401, 403, 429, 500, 503].map(createErrorTransport),
];

/**
 * One random history of user actions and faults, in two tabs of one device that the users of `servers` share.
 * The model is `expectedEntries`: what the users saved, as if there were no queue and no network.
 */
export class QueueSimulation {
  private readonly random;
  private readonly device = new FakeDevice();
  private readonly expectedEntries = new Map();
  private server;
  private tabs = [];

  /** `yieldControl` lets the queues progress by one small step. */
  constructor(
    private readonly seed,
    private readonly servers,
    private readonly yieldControl = () => Promise.resolve(),
  ) {
    this.random = new Random(seed);
    this.server = servers[0];
  }

  async runHistory() {
    const frequentActions = [this.addEntry, this.editEntry];
    const otherActions = [this.deleteEntry, this.submitWeek, this.cancelSubmit, this.retryFailedRecords];
    const faults = [this.changeFaultRate, this.restartApp, this.switchAccount];
    const actions = [...frequentActions, ...frequentActions, ...frequentActions, ...otherActions, ...faults];
    await this.changeFaultRate();
    this.openTabs();
    for (let index = 0; index < ACTIONS_PER_HISTORY; index++) {
      await this.random.pick(actions)();
      await this.advanceQueues();
      this.assertDeviceMatchesModel();
    }

    this.device.transport = ONLINE;
    for (const server of this.servers) {
      this.server = server;
      await this.restartApp();
      await this.retryFailedRecords();
      await this.tabs[0].syncRecords();
      await this.assertServerMatchesModel();
    }
    await this.device.killProcess();
    expect(this.device.storedValues.size, `seed ${this.seed}`).toBe(0);
  }

  private addEntry = async () => {
    const isTimeEntry = this.random.chance(0.5);
    const values = this.generateValues(isTimeEntry);
    const receiptContent = isTimeEntry ? null : this.generateReceiptContent();
    const file = receiptContent && this.device.pickFile(receiptContent);
    const { client_id } = await this.pickTab().addEntry(this.server.assignmentId, values, file);
    this.expectedEntries.set(client_id, {
      client_id,
      server: this.server,
      values,
      receiptContent,
      status: 'draft',
    });
  };

  private editEntry = async () => {
    const entry = this.random.pick(this.getVisibleEntries('draft'));
    if (!entry) return;
    // The queue keeps running while the form is open, so `entry` may be stale when it is saved.
    await this.advanceQueues();
    const expected = this.expectedEntries.get(entry.client_id);
    expected.values = this.generateValues('hours' in entry);
    let file;
    if ('amount' in entry && this.random.chance(0.5)) {
      expected.receiptContent = this.generateReceiptContent();
      file = expected.receiptContent && this.device.pickFile(expected.receiptContent);
    }
    await this.pickTab().updateEntry(entry, expected.values, file);
  };

  private deleteEntry = async () => {
    const entry = this.random.pick(this.getVisibleEntries('draft'));
    if (!entry) return;
    await this.advanceQueues();
    await this.pickTab().deleteEntry(entry);
    this.expectedEntries.delete(entry.client_id);
  };

  private submitWeek = async () => {
    const weekStart = this.random.pick(WEEK_STARTS);
    const drafts = this.getVisibleEntries('draft').filter((entry) => isInWeek(dateOf(entry), weekStart));
    await this.pickTab().submitEntries(drafts, weekStart);
    for (const { client_id } of drafts) this.expectedEntries.get(client_id).status = 'submitted';
  };

  private cancelSubmit = async () => {
    const entry = this.random.pick(this.getVisibleEntries('submitted'));
    if (entry && (await this.pickTab().cancelSubmits([entry])))
      this.expectedEntries.get(entry.client_id).status = 'draft';
  };

  private retryFailedRecords = async () => {
    for (const { record } of this.device.getItems(this.server.userId)) {
      if (record?.error) await this.pickTab().retryFailedRecord(record);
    }
  };

  private changeFaultRate = async () => {
    const faultRate = this.random.pick([0, 0.3, 0.7, 1]);
    this.device.transport = (deliverRequest) =>
      this.random.chance(faultRate) ? this.random.pick(FAULTY_TRANSPORTS)(deliverRequest) : deliverRequest();
  };

  private restartApp = async () => {
    await this.device.killProcess();
    this.device.pickerCache.clear();
    this.openTabs();
  };

  private switchAccount = async () => {
    for (const tab of this.tabs) tab.stop();
    this.server = this.random.pick(this.servers);
    this.openTabs();
  };

  private openTabs() {
    this.tabs = [this.device.openQueue(this.server), this.device.openQueue(this.server)];
  }

  private pickTab() {
    return this.random.pick(this.tabs);
  }

  private async advanceQueues() {
    const stepCount = this.random.between(0, 120);
    for (let step = 0; step < stepCount; step++) await this.yieldControl();
  }

  private generateValues(isTimeEntry) {
    const date = addDays(this.random.pick(WEEK_STARTS), this.random.between(0, 6));
    const note = this.random.pick(['', 'Dock 2']);
    return isTimeEntry
      ? { work_date: date, hours: this.random.pick(['0.50', '1.25', '2.00']), note }
      : {
          spent_on: date,
          amount: this.random.pick(['4.20', '18.40']),
          currency: 'EUR',
          category: 'meals',
          note,
        };
  }

  private generateReceiptContent() {
    return this.random.chance(0.7) ? this.random.between(1, 500) : null;
  }

  private getVisibleEntries(status?) {
    return this.device
      .getItems(this.server.userId)
      .filter(({ record }) => !record?.isDeleted)
      .map(({ entry, record }) => (record?.error ? record.entry : entry))
      .filter(({ client_id }) => !status || this.expectedEntries.get(client_id).status === status);
  }

  private getExpectedEntries() {
    return sortByClientId([...this.expectedEntries.values()].filter(({ server }) => server === this.server));
  }

  private assertDeviceMatchesModel() {
    const expected = this.getExpectedEntries().map(({ client_id, values }) => ({ client_id, ...values }));
    expect(sortByClientId(this.getVisibleEntries()), `seed ${this.seed}`).toMatchObject(expected);
  }

  private async assertServerMatchesModel() {
    const expected = this.getExpectedEntries().map(({ client_id, values, status, receiptContent }) => ({
      client_id,
      ...values,
      status,
      receiptContent,
    }));
    expect(sortByClientId(await this.server.listEntries()), `seed ${this.seed}`).toMatchObject(expected);
  }
}

function sortByClientId(entries) {
  return entries.toSorted((a, b) => (a.client_id < b.client_id ? -1 : 1));
}
