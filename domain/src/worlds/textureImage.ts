import { z } from 'zod';

/** expo-gl decodes only these two formats. */
export const textureImageSchema = z.object({ format: z.enum(['png', 'jpeg']), base64: z.string() });

export type TextureImage = z.infer<typeof textureImageSchema>;
