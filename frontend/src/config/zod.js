import { z } from 'zod';

// zod otherwise tries eval(), which the page's security policy forbids.
z.config({ jitless: true });
