// Child process that extracts the text of one PDF or DOCX.
import { serveRequest, TOO_LARGE } from './supervisor.js';

const DOCX_SEPARATORS = { paragraph: '\n', break: '\n', tab: '\t' };

async function extractPdfText({ bytes, maxPages }) {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  if (pdf.numPages > maxPages) return TOO_LARGE;
  const { text: pageTexts } = await extractText(pdf);
  return { text: pageTexts.join('\n') };
}

function getNodeText({ type, value, children = [] }) {
  return type === 'text' ? value : children.map(getNodeText).join('') + (DOCX_SEPARATORS[type] ?? '');
}

/** Walks the document tree, because `mammoth.extractRawText` drops line breaks and joins the adjacent words. */
async function extractDocxText({ bytes }) {
  const { default: mammoth } = await import('mammoth');
  let text = '';
  function transformDocument(document) {
    text = getNodeText(document);
    return { ...document, children: [] };
  }
  await mammoth.convertToHtml({ buffer: bytes }, { transformDocument });
  return { text };
}

async function parseDocument(request) {
  const { fileTypeFromBuffer } = await import('file-type');
  try {
    const extension = (await fileTypeFromBuffer(request.bytes))?.ext;
    if (extension !== 'pdf' && extension !== 'docx') return { error: 'unsupported_type' };
    const result = extension === 'pdf' ? await extractPdfText(request) : await extractDocxText(request);
    // NFKC expands one character to as many as 18, so `maxCharacters` applies to the normalized text.
    return result.text?.normalize('NFKC').length > request.maxCharacters ? TOO_LARGE : result;
  } catch (error) {
    return { error: error.name === 'PasswordException' ? 'encrypted' : 'malformed' };
  }
}

await serveRequest(import.meta.url, parseDocument);
