import { z } from 'zod';

import { idSchema } from './idSchema';

/** Increases only when an installed app could no longer read the packs. */
export const PACK_FORMAT_VERSION = 1;

const packEntrySchema = z.object({
  id: idSchema,
  /** The hexadecimal SHA-256 digest of the pack's UTF-8 bytes. */
  hash: z.hash('sha256'),
  byteCount: z.int().positive(),
});

export const manifestSchema = z.object({
  formatVersion: z.int(),
  contentVersion: z.int(),
  packs: z.array(packEntrySchema),
});

export type PackEntry = z.infer<typeof packEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
