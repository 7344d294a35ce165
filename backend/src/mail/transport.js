export async function openTransport(smtpUrl) {
  const { default: nodemailer } = await import('nodemailer');
  const url = new URL(smtpUrl);
  const defaults = { pool: true, maxConnections: 4, connectionTimeout: 10_000, socketTimeout: 60_000 };
  // Given a URL, nodemailer takes its options from the query alone.
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  }
  return nodemailer.createTransport(url.href);
}
