/** A hook that says once that requests come through a proxy which the server has not been told to trust. */
export function warnOfUntrustedProxy() {
  let hasWarned = false;
  return ({ headers, ip, log }, reply, done) => {
    if (!hasWarned && (headers['x-forwarded-for'] || headers['x-forwarded-proto'] || headers.forwarded)) {
      hasWarned = true;
      log.warn(
        `A request came through a proxy at ${ip}, but TRUST_PROXY is not set, so all its clients share one sign-in limit. If the proxy is yours, set TRUST_PROXY to its address.`,
      );
    }
    done();
  };
}
