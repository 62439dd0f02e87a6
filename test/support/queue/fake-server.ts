import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@shoal/core/contract/entries';
import { FILE_URL_PREFIX, fileRoutes } from '@shoal/core/contract/files';
import { found } from '@shoal/core/errors';
import { checkDayTotal, checkMayEdit, checkReceipt, dateOf } from '@shoal/core/rules/entries';
import { isInWeek } from '@shoal/core/rules/timesheets';

/** The entry routes in memory, for one talent. `queue-histories.test.ts` runs the same checks on the real server. */
export class FakeServer {
  userId = randomUUID();
  assignmentId = randomUUID();
  private entriesByClientId = new Map();
  private tombstonesByClientId = new Map();
  private fileContentsByUrl = new Map();

  async call(route, input, options?) {
    switch (route) {
      case fileRoutes.upload:
        return this.uploadFile(options.file);
      case entryRoutes.addTime:
      case entryRoutes.addExpense:
        return this.createEntry(input);
      case entryRoutes.changeTime:
      case entryRoutes.changeExpense:
        return this.saveDraft({ ...this.getEditableEntry(input.id), ...input });
      case entryRoutes.deleteTime:
      case entryRoutes.deleteExpense:
        return this.deleteEntry(input.id);
      case entryRoutes.submitWeek:
        return this.submitWeek(input);
      default:
        throw new Error(`FakeServer does not implement ${route.method} ${route.path}.`);
    }
  }

  async listEntries() {
    return this.getEntries().map((entry) => ({
      ...entry,
      receiptContent: this.fileContentsByUrl.get(entry.receipt_url) ?? null,
    }));
  }

  private getEntries() {
    return [...this.entriesByClientId.values()];
  }

  private uploadFile(file) {
    const url = FILE_URL_PREFIX + randomUUID();
    this.fileContentsByUrl.set(url, file.content);
    return { url, content_type: file.type };
  }

  private createEntry(input) {
    const existingEntry =
      this.entriesByClientId.get(input.client_id) ?? this.tombstonesByClientId.get(input.client_id);
    return existingEntry ?? this.saveDraft({ ...input, id: randomUUID() });
  }

  private getEditableEntry(id) {
    const entry = found(
      this.getEntries().find((candidate) => candidate.id === id),
      'entry',
    );
    checkMayEdit(entry, { id: this.userId, role: 'talent' });
    return entry;
  }

  private saveDraft(entry) {
    const sameDayEntries = this.getEntries().filter(
      (other) => other.work_date === dateOf(entry) && other.id !== entry.id,
    );
    if ('hours' in entry) checkDayTotal(entry.hours, sameDayEntries);
    else checkReceipt(entry, entry.receipt_url !== null, 'EUR');
    const draft = { ...entry, status: 'draft' };
    this.entriesByClientId.set(entry.client_id, draft);
    return draft;
  }

  private deleteEntry(id) {
    const entry = this.getEditableEntry(id);
    this.entriesByClientId.delete(entry.client_id);
    this.tombstonesByClientId.set(entry.client_id, { ...entry, deleted: true });
    return {};
  }

  private submitWeek({ week_of, client_ids }) {
    const submittedEntries = this.getEntries()
      .filter(
        (entry) =>
          entry.status === 'draft' &&
          client_ids.includes(entry.client_id) &&
          isInWeek(dateOf(entry), week_of),
      )
      .map((entry) => ({ ...entry, status: 'submitted' }));
    for (const entry of submittedEntries) this.entriesByClientId.set(entry.client_id, entry);
    return {
      time_entries: submittedEntries.filter((entry) => 'hours' in entry),
      expenses: submittedEntries.filter((entry) => 'amount' in entry),
    };
  }
}
