import { z } from 'zod';
import { RECORD_SCHEMAS, timestampSchema } from './recordSchemas';

export const FORMAT_NAME = 'hourgrove-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';
export const SETTINGS_NAME = 'settings.json';

const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

const PAGE_NUMBER_LENGTH = 5;

/** `pageNumber` starts at 1. */
export const getPageName = (collectionName, pageNumber) =>
  `records/${collectionName}/${String(pageNumber).padStart(PAGE_NUMBER_LENGTH, '0')}.json`;

export const getPhotoName = photoId => `photos/${photoId}.jpg`;

export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  appVersion: z.string(),
  entryCount: z.int(),
  recordCounts: z.record(z.enum(COLLECTION_NAMES), z.int()),
});
