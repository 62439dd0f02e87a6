import { type ReactElement, useEffect, useState } from 'react';
import { FilePreview } from '@/components/files/FilePreview';
import { StoredFile } from '@/components/files/StoredFile';
import { receiptStore } from '@/lib/queue/receipt-store';
import type { QueuedReceipt } from '@/lib/queue/record';
import type { LocalFile } from '@/services/api-client';

/** A picked file, a file in the queue, or the URL of an uploaded file. */
export type Receipt = LocalFile | QueuedReceipt | string;

const PREVIEW_PROPS = { label: 'Receipt', size: 96 };

function QueuedReceiptPreview({ receipt }: { receipt: QueuedReceipt }): ReactElement | null {
  const [file, setFile] = useState<LocalFile | null>(null);
  useEffect(() => void receiptStore.getFile(receipt).then(setFile), [receipt]);
  return file && <FilePreview file={file} {...PREVIEW_PROPS} />;
}

export function ReceiptPreview({ receipt }: { receipt: Receipt }): ReactElement {
  if (typeof receipt === 'string') return <StoredFile url={receipt} {...PREVIEW_PROPS} />;
  return 'uri' in receipt ? (
    <FilePreview file={receipt} {...PREVIEW_PROPS} />
  ) : (
    <QueuedReceiptPreview receipt={receipt} />
  );
}
