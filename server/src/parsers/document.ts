// Child process that extracts the text of one PDF or DOCX.
import { LIMITS } from '@shoal/core/limits';
import { serveRequest, TOO_LARGE } from './supervisor';

export type DocumentResult =
  { text: string } | { error: 'unsupported_type' | 'encrypted' | 'malformed' | 'too_large' };

interface DocxNode {
  type: string;
  value?: string;
  children?: DocxNode[];
}

const DOCX_SEPARATORS: Record<string, string> = { paragraph: '\n', break: '\n', tab: '\t' };

async function extractPdfText(bytes: Buffer): Promise<DocumentResult> {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  if (pdf.numPages > LIMITS.cvPages) return TOO_LARGE;
  const { text: pageTexts } = await extractText(pdf);
  return { text: pageTexts.join('\n') };
}

function getNodeText({ type, value = '', children = [] }: DocxNode): string {
  return type === 'text' ? value : children.map(getNodeText).join('') + (DOCX_SEPARATORS[type] ?? '');
}

/** Walks the document tree, because `mammoth.extractRawText` drops line breaks and joins the adjacent words. */
async function extractDocxText(bytes: Buffer): Promise<DocumentResult> {
  const { default: mammoth } = await import('mammoth');
  let text = '';
  function transformDocument(document: DocxNode): DocxNode {
    text = getNodeText(document);
    return { ...document, children: [] };
  }
  await mammoth.convertToHtml({ buffer: bytes }, { transformDocument });
  return { text };
}

async function parseDocument(bytes: Buffer): Promise<DocumentResult> {
  const { fileTypeFromBuffer } = await import('file-type');
  try {
    const extension = (await fileTypeFromBuffer(bytes))?.ext;
    if (extension !== 'pdf' && extension !== 'docx') return { error: 'unsupported_type' };
    const result = extension === 'pdf' ? await extractPdfText(bytes) : await extractDocxText(bytes);
    // NFKC expands one character to as many as 18, so the limit applies to the normalized text.
    return 'text' in result && result.text.normalize('NFKC').length > LIMITS.cvCharacters
      ? TOO_LARGE
      : result;
  } catch (error) {
    return { error: (error as Error).name === 'PasswordException' ? 'encrypted' : 'malformed' };
  }
}

await serveRequest(import.meta.url, parseDocument);
