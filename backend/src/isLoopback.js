/** Whether a host name or address, bare or as in a URL, stays on this machine. */
export const isLoopback = (host) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);
