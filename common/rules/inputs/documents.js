import { z } from 'zod';
import { LANGUAGES, LIMITS } from '../limits.js';
import { id, instant, language, line, paragraph } from './fields.js';

const version = z.number().int().min(1).max(1_000_000);

export const documentTextInput = z.object({
  title: line(LIMITS.name),
  language,
  bodyMarkdown: paragraph(LIMITS.documentBody, 1),
});

const texts = documentTextInput.extend({
  translations: z
    .array(documentTextInput)
    .max(LANGUAGES.length - 1)
    .default([]),
});

/** `replaces` is the version that its author began from. */
export const versionInput = texts.extend({ replaces: version.optional() });

export const documentInput = texts.extend({ propertyId: id });

export const translationInput = documentTextInput.extend({ version });

export const signatureInput = z.object({
  documentId: id,
  documentVersion: version,
  // The language that was on the screen; by default, the one that this reader is given.
  language: language.optional(),
  imageKey: id,
  pointCount: z.number().int().min(LIMITS.signaturePoints, 'empty_signature'),
  signedAt: instant.optional(),
});
