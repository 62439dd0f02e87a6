import { deflateSync } from 'node:zlib';
import escapeHtml from 'escape-html';
import { zipSync } from 'fflate';
import { PDFDocument, PDFName } from 'pdf-lib';
import { photo } from './cast';

export const CV_LINES = [
  'Zoë Müller',
  'Porto, Portugal',
  'Coded welder for hulls and pipework',
  'zoe@example.com | +351 912 345 678',
  'Work experience',
  'Nine years of TIG welding and ballast tank repair at Douro Marine.',
  'Skills',
  '• Rigging',
  '• C++, AutoCAD',
  'Certifications',
  'First aid – Red Cross, valid until 1 March 2098',
];

async function buildPdf(draw) {
  const document = await PDFDocument.create();
  await draw(document);
  return Buffer.from(await document.save());
}

export const buildTextPdf = (lines, pageCount = 1) =>
  buildPdf((document) => {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++)
      document.addPage().drawText(lines.join('\n'), { x: 40, y: 780, size: 11 });
  });

export const buildScannedPdf = () =>
  buildPdf(async (document) =>
    document.addPage().drawImage(await document.embedJpg(new Uint8Array(await photo().toBuffer()))),
  );

/** A one-page PDF whose content stream decompresses to `byteCount` spaces. */
export const buildPaddedPdf = (byteCount) =>
  buildPdf((document) => {
    const content = document.context.stream(deflateSync(Buffer.alloc(byteCount, ' '), { level: 1 }), {
      Filter: 'FlateDecode',
    });
    document.addPage().node.set(PDFName.of('Contents'), document.context.register(content));
  });

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_PART = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';

export const buildDocx = (body) =>
  Buffer.from(
    zipSync({
      '[Content_Types].xml': Buffer.from(
        `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="${MAIN_PART}"/></Types>`,
      ),
      'word/document.xml': Buffer.from(
        `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
      ),
    }),
  );

const renderRun = (line) => `<w:r><w:t>${escapeHtml(line)}</w:t></w:r>`;
const renderParagraph = (line) => `<w:p>${renderRun(line)}</w:p>`;

/** One builder per common Word layout of the same `lines`. */
export const DOCX_BUILDERS = {
  paragraphs: (lines) => buildDocx(lines.map(renderParagraph).join('')),
  'line breaks': (lines) => buildDocx(`<w:p>${lines.map(renderRun).join('<w:r><w:br/></w:r>')}</w:p>`),
  table: (lines) =>
    buildDocx(
      `<w:tbl>${lines.map((line) => `<w:tr><w:tc>${renderParagraph(line)}</w:tc></w:tr>`).join('')}</w:tbl>`,
    ),
};
