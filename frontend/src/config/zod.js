// zod otherwise tries eval(), which the page's security policy forbids. Set this way, zod need not load at start-up.
globalThis.__zod_globalConfig = { jitless: true };
