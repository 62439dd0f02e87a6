import { promisify } from 'node:util';
import { createFileSizeError, invalid } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Upload } from '../area';

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }));

export async function readJson(request: Request, response: Response): Promise<object | undefined> {
  await parseJson(request, response);
  if (Array.isArray(request.body)) throw invalid('Send a JSON object.');
  return request.body as object | undefined;
}

export async function readUpload(request: Request, response: Response, limit: number): Promise<Upload> {
  const parser = multer({
    limits: { fileSize: limit, files: 1, fields: 10, fieldSize: 1024 },
    defParamCharset: 'utf8',
  });
  const missing = invalid('Send one whole file, as multipart data in a field named "file".', 'file');
  await promisify(parser.single('file'))(request, response).catch((error: unknown) => {
    const overLimit = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw overLimit ? createFileSizeError(limit) : missing;
  });
  if (!request.file) throw missing;
  return { name: request.file.originalname, bytes: request.file.buffer };
}
