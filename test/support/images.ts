import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createDeflate } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PIXEL_FORMATS = {
  monochrome: { bitDepth: 1, colorType: 0, bytesPerPixel: 1 / 8 },
  rgba: { bitDepth: 8, colorType: 6, bytesPerPixel: 4 },
};

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUint32BE(value);
  return bytes;
}

function buildChunk(type, ...dataParts) {
  const content = Buffer.concat([Buffer.from(type), ...dataParts]);
  return Buffer.concat([encodeUint32(content.length - type.length), content, encodeUint32(crc32(content))]);
}

/** Builds a PNG of zero-valued pixels, without holding them in memory. It compresses about 1,000-fold. */
export async function buildBlankPng(width, height, pixelFormat, { isInterlaced = false } = {}) {
  const { bitDepth, colorType, bytesPerPixel } = PIXEL_FORMATS[pixelFormat];
  // Each scanline starts with a filter byte, and interlacing adds fewer than `height` scanlines.
  const scanline = Buffer.alloc(width * bytesPerPixel + (isInterlaced ? 2 : 1));
  const imageData = await buffer(Readable.from(Array(height).fill(scanline)).pipe(createDeflate()));
  const formatBytes = Buffer.from([bitDepth, colorType, 0, 0, Number(isInterlaced)]);
  return Buffer.concat([
    PNG_SIGNATURE,
    buildChunk('IHDR', encodeUint32(width), encodeUint32(height), formatBytes),
    buildChunk('IDAT', imageData),
    buildChunk('IEND'),
  ]);
}
