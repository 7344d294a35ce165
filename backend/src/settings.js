import { resolve } from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors.js';

const url = (protocol, example) => z.url({ protocol, error: `must look like ${example}` }).optional();

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// From the range that Ofcom keeps for drama, so it rings nobody.
const FICTIONAL_PHONE = '+44 20 7946 0000';
const FICTIONAL_OPERATOR = 'Kystbo';

const portError = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  S3_URL: url(/^https?$/, 'https://key:secret@host/bucket'),
  SMTP_URL: url(/^smtps?$/, 'smtp://user:password@host:587'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  PUBLIC_URL: url(/^https?$/, 'https://housing.example.com').refine(
    (address) => !address || /^\w+:\/\/[^/?#]+\/*$/.test(address),
    'must have no path, as in https://housing.example.com: the server needs a host name of its own',
  ),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a zone such as Europe/Copenhagen')
    .default('Europe/Copenhagen'),
  DUTY_PHONE: z
    .string()
    .regex(/^\+?[\d ()./-]{3,30}$/, 'must be a phone number')
    .optional(),
  OPERATOR_NAME: z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,60}$/u, 'must be one line of at most 60 characters')
    .optional(),
  TRUST_PROXY: z.string().default('false'),
});

/** `true`, `false`, or the proxies' addresses. */
const proxyTrust = (value) => ({ true: true, 1: true, false: false, 0: false })[value] ?? value;

export function readSettings(environment, { demo = false } = {}) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path} ${message}.`).join('\n'));

  return {
    demo,
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? (demo ? 'data-demo' : 'data')),
    databaseUrl: data.DATABASE_URL,
    s3Url: data.S3_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom:
      data.MAIL_FROM ?? `housing@${data.PUBLIC_URL ? new URL(data.PUBLIC_URL).hostname : 'localhost'}`,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    timeZone: data.TIME_ZONE,
    dutyPhone: data.DUTY_PHONE ?? (demo ? FICTIONAL_PHONE : null),
    operatorName: data.OPERATOR_NAME ?? (demo ? FICTIONAL_OPERATOR : null),
    trustProxy: proxyTrust(data.TRUST_PROXY),
  };
}

/** Where links lead when there is no PUBLIC_URL. */
export const listeningUrl = (host, port) =>
  `http://${['0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host}:${port}`;
