import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const detectEncodings = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1250'];

export const decode = (bytes) =>
  iconv.decode(bytes, detect(bytes, { detectEncodings }).encoding.replace('-SIG', ''));
